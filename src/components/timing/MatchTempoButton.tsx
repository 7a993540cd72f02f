import { useMemo, type ReactElement } from 'react';

import { matchTempo } from '@/src/actions/matchTempo';
import { Button } from '@/src/components/primitives/Button';
import { useApp } from '@/src/hooks/useApp';
import { useCurrentBpm, useCurrentSequence, usePads, useSamples } from '@/src/hooks/useLibrary';
import { listOffTempoSamples } from '@/src/recording/tempoMatching';

type Props = { isCompact?: boolean };

/** Shows only while a pad or the current sequence uses a sample made for another tempo. */
export function MatchTempoButton({ isCompact = false }: Props): ReactElement | null {
  const app = useApp();
  const pads = usePads();
  const layers = useCurrentSequence()?.layers;
  const samples = useSamples();
  const bpm = useCurrentBpm();
  const hasOffTempoSample = useMemo(
    () => listOffTempoSamples({ pads, layers: layers ?? [] }, samples, bpm).length > 0,
    [pads, layers, samples, bpm],
  );

  if (!hasOffTempoSample) {
    return null;
  }
  return (
    <Button
      label="Match tempo"
      accessibilityHint="Remakes the loops and wobbles for this tempo"
      variant={isCompact ? 'plain' : 'primary'}
      isCompact={isCompact}
      onPress={() => void matchTempo(app)}
    />
  );
}
