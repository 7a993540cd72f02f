import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlaybackFooter } from '@/src/components/editor-shared/PlaybackFooter';
import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import type { AudioPreview } from '@/src/components/sound/useAudioPreview';
import type { StereoAudio } from '@/src/synth/stereoAudio';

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
    <PlaybackFooter>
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
    </PlaybackFooter>
  );
}

const styles = StyleSheet.create({ listen: { flex: 1 } });
