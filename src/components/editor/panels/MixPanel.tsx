import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { lowerMixToFit, setMixSetting } from '@/src/actions/editMix';
import type { MixLevels } from '@/src/audio/mixer/measureLevels';
import { PanelRow } from '@/src/components/editor-shared/ToolPanel';
import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { useApp } from '@/src/hooks/useApp';
import type { TaskResult } from '@/src/hooks/useTaskResult';
import type { Sequence } from '@/src/storage/records/sequence';
import { MAX_FONT_SCALE } from '@/src/theme/tokens';
import { formatCount, formatPercent } from '@/src/utils/formatters';

import { LiveSlider } from './LiveSlider';

type Props = { sequence: Sequence; levels: TaskResult<MixLevels> };

export function MixPanel({ sequence, levels }: Props): ReactElement {
  const app = useApp();
  // While a measurement is pending or has failed, `levels.value` is that of an earlier mix.
  const peak = levels.isPending || levels.error ? 0 : (levels.value?.peak ?? 0);
  const isClipping = peak > 1;

  return (
    <>
      <PanelRow>
        <AppText
          variant="subtitle"
          color={isClipping ? 'dangerText' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
          style={styles.status}>
          {describeLevels(levels)}
        </AppText>
        <Button
          isCompact
          label="Lower to fit"
          variant="tinted"
          disabled={!isClipping}
          onPress={() => lowerMixToFit(app, sequence.id, peak)}
        />
      </PanelRow>
      <PanelRow>
        <LiveSlider
          label="Volume"
          sequence={sequence}
          value={sequence.volume ?? 1}
          onEdit={(volume) => setMixSetting(app, sequence.id, 'volume', volume)}
        />
        <LiveSlider
          label="Duck the bass"
          sequence={sequence}
          value={sequence.duckAmount ?? 0}
          step={0.05}
          formatValue={(amount) => (amount === 0 ? 'Off' : formatPercent(amount))}
          onEdit={(amount) => setMixSetting(app, sequence.id, 'duckAmount', amount)}
        />
      </PanelRow>
    </>
  );
}

function describeLevels({ value, error, isPending }: TaskResult<MixLevels>): string {
  if (error) {
    return error.message;
  }
  if (isPending || !value) {
    return 'Checking the level…';
  }
  const rangeCount = value.clippedRanges.length;
  return rangeCount === 0 ? 'The mix doesn’t clip' : `Clips in ${formatCount(rangeCount, 'place')}`;
}

const styles = StyleSheet.create({ status: { flex: 1 } });
