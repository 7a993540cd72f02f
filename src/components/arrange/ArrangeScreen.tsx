import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { saveArrangement } from '@/src/actions/saveArrangement';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { TrackFooter } from '@/src/components/track/TrackFooter';
import { useTrackPreview } from '@/src/components/track/useTrackPreview';
import { useApp } from '@/src/hooks/useApp';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useSamples } from '@/src/hooks/useLibrary';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import { MAX_ENTRY_COUNT, type Arrangement } from '@/src/recording/arrange/arrangement';
import { appendEntry } from '@/src/recording/arrange/arrangementEdits';
import { arrangeSequences } from '@/src/recording/arrange/arrangeSequences';
import { runJob, type TaskOptions } from '@/src/utils/job';

import { ArrangementOverview } from './ArrangementOverview';
import { EntryList } from './EntryList';
import { SequencePicker } from './SequencePicker';

type Props = { onClose(): void; onSaved(trackId: string): void };

export function ArrangeScreen({ onClose, onSaved }: Props): ReactElement {
  const app = useApp();
  const samples = useSamples();
  const [arrangement, setArrangement] = useState<Arrangement>({ entries: [] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const entryCount = arrangement.entries.length;
  const disarmDiscardGuard = useDiscardGuard(entryCount > 0);

  const arrangeTrack = useCallback(
    async ({ signal }: TaskOptions) =>
      arrangement.entries.length > 0
        ? runJob(arrangeSequences(arrangement, samples), { signal })
        : undefined,
    [arrangement, samples],
  );
  const { value, error } = useTaskResult(arrangeTrack);
  const arranged = error ? undefined : value;
  const preview = useTrackPreview(arranged?.track);

  // Stopping commits a take in progress, so that it is part of its sequence.
  useEffect(() => app.transport.stop(), [app]);

  async function keepTrack(): Promise<void> {
    preview.stopPlayback();
    setIsSaving(true);
    const result = await saveArrangement(app, arrangement);
    if (result.status === 'done') {
      disarmDiscardGuard();
      onSaved(result.value.id);
    } else {
      setIsSaving(false);
    }
  }

  const addButton = (
    <Button
      label="Add section"
      variant={entryCount === 0 ? 'primary' : 'tinted'}
      disabled={entryCount >= MAX_ENTRY_COUNT}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <ModalScreen
      title="Arrange"
      background="canvas"
      onCancel={onClose}
      doneLabel="Save track"
      isDoneDisabled={entryCount === 0 || error !== null || isSaving}
      onDone={() => void keepTrack()}>
      {entryCount === 0 ? (
        <EmptyState
          icon="arrange"
          title="Turn loops into a track"
          message="Put your sequences in order, and choose how often each one plays.">
          {addButton}
        </EmptyState>
      ) : (
        <>
          <ArrangementOverview arranged={arranged} error={error} preview={preview} />
          <EntryList arrangement={arrangement} onChange={setArrangement} />
          <TrackFooter track={arranged?.track} preview={preview}>
            {addButton}
          </TrackFooter>
        </>
      )}
      {isPickerOpen && (
        <SequencePicker
          onPick={(sequence) => setArrangement(appendEntry(arrangement, sequence))}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
    </ModalScreen>
  );
}
