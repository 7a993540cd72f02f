import { useMemo, type ReactElement } from 'react';

import { matchArrangementTempo } from '@/src/actions/saveArrangement';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import {
  listTempos,
  listUnmatchedSamples,
  resolveTempoChoice,
  type Arrangement,
  type TempoChoice,
} from '@/src/recording/arrange/arrangement';
import { formatBpm, formatCount } from '@/src/utils/formatters';

type Props = { arrangement: Arrangement; onChange(arrangement: Arrangement): void };

/** Shows only while the sections have different tempos. */
export function TempoChoiceGroup({ arrangement, onChange }: Props): ReactElement | null {
  const app = useApp();
  const samples = useSamples();
  const unmatchedCount = useMemo(
    () => listUnmatchedSamples(arrangement, samples).length,
    [arrangement, samples],
  );
  const tempos = listTempos(arrangement);
  if (tempos.length < 2) {
    return null;
  }

  const tempoChoice = resolveTempoChoice(arrangement);
  const options: PillOption<TempoChoice>[] = [
    ...tempos
      .sort((first, second) => first - second)
      .map((bpm) => ({ value: bpm, label: formatBpm(bpm) })),
    { value: 'original', label: 'Keep each' },
  ];

  async function matchSounds(): Promise<void> {
    const result = await matchArrangementTempo(app, arrangement);
    if (result.status === 'done') {
      onChange(result.value);
    }
  }

  return (
    <CellGroup>
      <Cell>
        <AppText>These sections have different tempos</AppText>
        <PillGroup
          label="Track tempo"
          options={options}
          value={tempoChoice}
          onChange={(choice) => onChange({ ...arrangement, tempoChoice: choice })}
        />
        <AppText variant="subtitle" color={unmatchedCount > 0 ? 'warningText' : 'secondaryText'}>
          {describeTempoChoice(tempoChoice, unmatchedCount)}
        </AppText>
        {unmatchedCount > 0 && (
          <Button
            isCompact
            label="Match tempo"
            icon="tempo"
            variant="tinted"
            onPress={() => void matchSounds()}
          />
        )}
      </Cell>
    </CellGroup>
  );
}

function describeTempoChoice(tempoChoice: TempoChoice, unmatchedCount: number): string {
  if (tempoChoice === 'original') {
    return 'Each section plays at its own tempo, so the track isn’t counted in bars.';
  }
  return unmatchedCount > 0
    ? `${formatCount(unmatchedCount, 'sound')} would be out of time at ${formatBpm(tempoChoice)}.`
    : `Every section plays at ${formatBpm(tempoChoice)}.`;
}
