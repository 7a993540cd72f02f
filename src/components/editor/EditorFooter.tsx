import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { exportSequence } from '@/src/actions/exportSequence';
import { Button } from '@/src/components/primitives/Button';
import { Clock } from '@/src/components/primitives/Clock';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import type { Sequence } from '@/src/storage/records/sequence';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import type { EditorPlayback } from './useEditorPlayback';
import type { TrimForm } from './useTrimForm';

type Props = {
  sequence: Sequence;
  trimForm: TrimForm;
  playback: EditorPlayback;
  /** Returns whether `trimForm` is valid. */
  submitTrimForm(): boolean;
};

/** Preview, the clock and Export. A stopped clock shows the length of the export. */
export function EditorFooter({
  sequence,
  trimForm,
  playback,
  submitTrimForm,
}: Props): ReactElement {
  const app = useApp();
  const { selection, loopCount } = trimForm;
  const { isPlaying, isPreviewing } = playback;
  const isTransportPlaying = isPlaying && !isPreviewing;
  const isEmpty = sequence.layers.length === 0;

  function togglePreview(): void {
    if (isPreviewing) {
      playback.stopPlayback();
    } else if (submitTrimForm()) {
      playback.startPreview();
    }
  }

  function startExport(): void {
    if (submitTrimForm()) {
      playback.stopPlayback();
      void exportSequence(app, sequence.id, { ...selection, loopCount });
    }
  }

  return (
    <View style={styles.footer}>
      <IconButton
        label={isPreviewing ? 'Stop' : 'Preview'}
        icon={isPreviewing ? 'stop' : 'play'}
        disabled={isEmpty && !isPreviewing}
        onPress={togglePreview}
      />
      {isTransportPlaying && (
        <IconButton label="Stop" icon="stop" onPress={playback.stopPlayback} />
      )}
      <Clock
        isRunning={isPlaying}
        getTimeMs={playback.getPositionMs}
        idleTimeMs={(selection.endMs - selection.startMs) * loopCount}
        style={styles.clock}
      />
      <Button
        label="Export"
        icon={isTransportPlaying ? undefined : 'export'}
        variant="primary"
        disabled={isEmpty}
        onPress={startExport}
      />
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
  // Smaller than on Pads, so that it fits between the buttons at the largest text size.
  clock: { flex: 1, fontSize: 27, textAlign: 'center' },
});
