import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { Stepper } from '@/src/components/primitives/Stepper';
import { describeTiming } from '@/src/components/timing/describeTiming';
import { MAX_REPEAT_COUNT, type ArrangementEntry } from '@/src/recording/arrange/arrangement';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { getLayerColor } from '@/src/theme/layerColors';
import { RADIUS, SPACING } from '@/src/theme/tokens';

type Props = {
  entry: ArrangementEntry;
  index: number;
  isLast: boolean;
  onMove(toIndex: number): void;
  onRemove(): void;
  onRepeatCountChange(repeatCount: number): void;
};

export function EntryRow({
  entry,
  index,
  isLast,
  onMove,
  onRemove,
  onRepeatCountChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { source, repeatCount, colorIndex } = entry;
  // One sequence can be several sections, so its name alone would be ambiguous.
  const label = `section ${index + 1}, ${source.name}`;

  return (
    <View style={styles.card}>
      <View style={[styles.colorMark, { backgroundColor: getLayerColor(colorIndex) }]} />
      <ListRow
        title={source.name}
        subtitle={describeTiming(source)}
        trailing={
          <IconButton label={`Remove ${label}`} icon="close" variant="plain" onPress={onRemove} />
        }
      />
      <View style={styles.controls}>
        <Stepper
          label={`Repeats of ${label}`}
          value={repeatCount}
          min={1}
          max={MAX_REPEAT_COUNT}
          onChange={onRepeatCountChange}
        />
        <AppText aria-hidden variant="subtitle" color="secondaryText" style={styles.unit}>
          {repeatCount === 1 ? 'time' : 'times'}
        </AppText>
        <IconButton
          label={`Move up ${label}`}
          icon="moveUp"
          variant="plain"
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          label={`Move down ${label}`}
          icon="moveDown"
          variant="plain"
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.group, backgroundColor: colors.surface, overflow: 'hidden' },
  colorMark: { position: 'absolute', top: 0, bottom: 0, width: SPACING.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: 10,
  },
  unit: { flex: 1, paddingLeft: SPACING.sm },
}));
