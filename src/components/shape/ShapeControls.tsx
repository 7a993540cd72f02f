import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StereoAudio } from '@/src/synth/stereoAudio';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import type { AudioPreview } from './useAudioPreview';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';

type Props = {
  audio: StereoAudio | undefined;
  preview: AudioPreview;
  isLooped: boolean;
  canReset: boolean;
  onLoopChange(isLooped: boolean): void;
  onReset(): void;
};

export function ShapeControls({
  audio,
  preview,
  isLooped,
  canReset,
  onLoopChange,
  onReset,
}: Props): ReactElement {
  function togglePlayback(): void {
    if (preview.isPlaying) {
      preview.stopAudio();
    } else if (audio) {
      preview.playAudio(audio, isLooped);
    }
  }

  function toggleLoop(): void {
    onLoopChange(!isLooped);
    if (isLooped) {
      preview.stopAudio();
    } else if (audio) {
      preview.playAudio(audio, true);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        label="Reset to the original"
        icon="restore"
        disabled={!canReset}
        onPress={onReset}
      />
      <Button
        label={preview.isPlaying ? 'Stop' : 'Listen'}
        icon={preview.isPlaying ? 'stop' : 'play'}
        disabled={!audio}
        style={styles.listen}
        onPress={togglePlayback}
      />
      <IconButton
        label="Repeat"
        icon="loop"
        variant={isLooped ? 'primary' : 'neutral'}
        accessibilityRole="switch"
        aria-checked={isLooped}
        onPress={toggleLoop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  listen: { flex: 1 },
});
