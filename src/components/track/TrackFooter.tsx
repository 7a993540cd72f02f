import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Clock } from '@/src/components/primitives/Clock';
import { IconButton } from '@/src/components/primitives/IconButton';
import type { Sequence } from '@/src/storage/records/sequence';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import type { TrackPreview } from './useTrackPreview';

type Props = {
  track: Sequence | undefined;
  preview: TrackPreview;
  /** The screen's main button. */
  children: ReactNode;
};

export function TrackFooter({ track, preview, children }: Props): ReactElement {
  const { isPlaying, getPositionMs, playFrom, stopPlayback } = preview;

  return (
    <View style={styles.footer}>
      <IconButton
        label={isPlaying ? 'Stop track' : 'Play track'}
        icon={isPlaying ? 'stop' : 'play'}
        disabled={!track}
        onPress={() => (isPlaying ? stopPlayback() : playFrom(0))}
      />
      <Clock
        isRunning={isPlaying}
        getTimeMs={getPositionMs}
        idleTimeMs={track?.lengthMs}
        style={styles.clock}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // Small enough to fit between the buttons at the largest text size.
  clock: { flex: 1, fontSize: 18, fontWeight: '400' },
});
