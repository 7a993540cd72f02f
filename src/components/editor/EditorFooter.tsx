import type { ReactElement } from 'react';

import { exportSequence } from '@/src/actions/exportSequence';
import { FooterClock, PlaybackFooter } from '@/src/components/editor-shared/PlaybackFooter';
import { Button } from '@/src/components/primitives/Button';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import type { Sequence } from '@/src/storage/records/sequence';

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
    <PlaybackFooter>
      <IconButton
        label={isPreviewing ? 'Stop' : 'Preview'}
        icon={isPreviewing ? 'stop' : 'play'}
        disabled={isEmpty && !isPreviewing}
        onPress={togglePreview}
      />
      {isTransportPlaying && (
        <IconButton label="Stop" icon="stop" onPress={playback.stopPlayback} />
      )}
      <FooterClock
        isRunning={isPlaying}
        getTimeMs={playback.getPositionMs}
        idleTimeMs={(selection.endMs - selection.startMs) * loopCount}
      />
      <Button
        label="Export"
        icon={isTransportPlaying ? undefined : 'export'}
        variant="primary"
        disabled={isEmpty}
        onPress={startExport}
      />
    </PlaybackFooter>
  );
}
