import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFrameAsSeconds } from '@/src/components/editor-shared/viewport';
import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { SPACING } from '@/src/theme/tokens';

import type { Slices } from './useSlices';

const NUDGE_FRAMES = convertMsToFrames(5);

type Props = { slices: Slices };

/** Moves the start of the selected slice in small steps. */
export function MarkerPanel({
  slices: { markers, selectedIndex, moveMarker },
}: Props): ReactElement {
  const frame = markers[selectedIndex];

  return (
    <View style={styles.row}>
      <IconButton
        label="Start earlier"
        icon="chevronLeft"
        onPress={() => moveMarker(selectedIndex, frame - NUDGE_FRAMES)}
      />
      <AppText variant="subtitle" aria-live="polite" style={styles.position}>
        Slice {selectedIndex + 1} starts at {formatFrameAsSeconds(frame)} s
      </AppText>
      <IconButton
        label="Start later"
        icon="chevronRight"
        onPress={() => moveMarker(selectedIndex, frame + NUDGE_FRAMES)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  position: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
