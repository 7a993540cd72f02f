import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCurrentSequence } from '@/src/actions/createSequence';
import { canFitToBars, fitSequenceToBars } from '@/src/actions/fitSequenceToBars';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { ScrollColumn } from '@/src/components/frames/ScrollColumn';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { ProgressBar } from '@/src/components/primitives/ProgressBar';
import { TrackFooter } from '@/src/components/track/TrackFooter';
import { useTrackPreview } from '@/src/components/track/useTrackPreview';
import { useApp } from '@/src/hooks/useApp';
import { usePads } from '@/src/hooks/useLibrary';
import { useMixSource } from '@/src/hooks/useMixSource';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import { buildDropTrack } from '@/src/recording/drop/buildDropTrack';
import type { Sequence } from '@/src/storage/records/sequence';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';
import type { TaskOptions } from '@/src/utils/job';

import { DropSummary } from './DropSummary';

type Props = { loop: Sequence; onClose(): void; onSaved(trackId: string): void };

export function DropBuilder({ loop, onClose, onSaved }: Props): ReactElement {
  const app = useApp();
  const pads = usePads();
  const source = useMixSource();
  const [seed, setSeed] = useState(0);
  const buildTrack = useCallback(
    (options: TaskOptions) => buildDropTrack(loop, { pads, source, seed }, options),
    [loop, pads, source, seed],
  );
  const { value, error, isPending, percent } = useTaskResult(buildTrack);
  const track = error ? undefined : value;
  const preview = useTrackPreview(track);
  const isSavedRef = useRef(false);

  function keepTrack(): void {
    if (track && !isSavedRef.current) {
      isSavedRef.current = true;
      onSaved(createCurrentSequence(app, track).id);
    }
  }

  return (
    <ModalScreen
      title="Build my drop"
      background="canvas"
      onCancel={onClose}
      doneLabel="Save track"
      isDoneDisabled={!track || isPending}
      onDone={keepTrack}>
      <View style={styles.progress}>
        {isPending && <ProgressBar label="Building the drop" percent={percent} />}
      </View>
      <ScrollColumn contentContainerStyle={styles.column}>
        {track && (
          <DropSummary track={track} versionNumber={seed + 1} source={source} preview={preview} />
        )}
        {!track && isPending && (
          <EmptyState
            icon="drop"
            title="Building your drop"
            message="An intro, a build and a drop, 32 bars in all."
          />
        )}
        {error && (
          <EmptyState
            icon="drop"
            title={error.message}
            message={error.detail ?? 'Close this screen and try again.'}>
            {canFitToBars(loop) && (
              <Button
                label="Fit to bars"
                variant="primary"
                onPress={() => void fitSequenceToBars(app, loop)}
              />
            )}
          </EmptyState>
        )}
      </ScrollColumn>
      {!error && (
        <TrackFooter track={track} preview={preview}>
          <Button
            label="Try another"
            variant="tinted"
            disabled={!track}
            onPress={() => setSeed(seed + 1)}
          />
        </TrackFooter>
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  progress: { ...CONTENT_COLUMN, height: SPACING.xs, paddingHorizontal: SPACING.lg },
  column: { flexGrow: 1, gap: SPACING.md },
});
