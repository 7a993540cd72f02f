import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import type { Grid } from '@/src/storage/records/sequence';
import { RADIUS, SPACING } from '@/src/theme/tokens';
import { formatCount } from '@/src/utils/formatters';

import { BarMiniature } from './BarMiniature';
import { NAME_WIDTH_PT, STEP_SIZE_PT } from './rowLayout';
import { hasHit, type StepCell } from './stepCells';

type Props = {
  sound: StepSound;
  cells: readonly StepCell[];
  grid: Grid;
  isInline: boolean;
  isExpanded: boolean;
  onPress(): void;
};

/** The name of a sound, with a miniature of its bar while its steps are hidden. */
export function SoundHeader({
  sound,
  cells,
  grid,
  isInline,
  isExpanded,
  onPress,
}: Props): ReactElement {
  const hasWholeLine = isExpanded && !isInline;

  return (
    <Touchable
      accessibilityLabel={`${sound.name}, ${formatCount(cells.filter(hasHit).length, 'hit')}`}
      aria-expanded={isExpanded}
      style={styles.header}
      onPress={onPress}>
      <View style={[styles.title, hasWholeLine ? styles.wideTitle : styles.narrowTitle]}>
        <View style={[styles.dot, { backgroundColor: sound.color }]} />
        <AppText variant="pill" numberOfLines={2} style={styles.name}>
          {sound.name}
        </AppText>
      </View>
      {!isExpanded && <BarMiniature cells={cells} grid={grid} color={sound.color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { height: STEP_SIZE_PT, flexDirection: 'row', alignItems: 'center' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  narrowTitle: { width: NAME_WIDTH_PT },
  wideTitle: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  name: { flexShrink: 1 },
});
