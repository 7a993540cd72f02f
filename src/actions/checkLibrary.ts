import type { AppRuntime } from '@/src/state/appRuntime';
import type { DamagedRecord } from '@/src/storage/recordFormat';
import { hasAudioFile } from '@/src/storage/sampleFiles';
import { formatCount } from '@/src/utils/formatters';
import { createCheckpoint } from '@/src/utils/job';

/** Looks for missing audio files, and tells the user about them and about damaged records. */
export async function checkLibrary(app: AppRuntime): Promise<void> {
  const passCheckpoint = createCheckpoint();
  const samples = app.samples.listRecords();
  const missingAudioIds: string[] = [];
  for (const [index, sample] of samples.entries()) {
    if (!(await hasAudioFile(app.services.files, sample))) {
      missingAudioIds.push(sample.id);
    }
    await passCheckpoint(index / samples.length);
  }
  app.launch.setState({ missingAudioIds });

  const problems = listLibraryProblems(app);
  if (problems.length > 0) {
    const message =
      problems.length === 1
        ? problems[0]
        : `${formatCount(problems.length, 'item')} can’t be opened`;
    app.toasts.showToast(message, {
      label: 'Details',
      onPress: () => void showLibraryProblems(app),
    });
  }
}

export function listLibraryProblems(app: AppRuntime): string[] {
  const missingAudioNames = app.launch
    .getState()
    .missingAudioIds.flatMap((sampleId) => app.samples.getRecord(sampleId)?.name ?? []);

  return [
    ...app.sequences.getState().damaged.map((damage) => describeDamage('sequence', damage)),
    ...app.packs.getState().damaged.map((damage) => describeDamage('pack', damage)),
    ...app.samples.getState().damaged.map((damage) => describeDamage('sample', damage)),
    ...app.padLayouts.getState().damaged.map((damage) => describeDamage('pad layout', damage)),
    ...app.exports.getState().damaged.map((damage) => describeDamage('saved export', damage)),
    ...missingAudioNames.map((name) => `The audio for “${name}” is missing`),
  ];
}

export function showLibraryProblems(app: AppRuntime): Promise<void> {
  return app.dialogs.showAlert({
    title: 'Some items can’t be opened',
    message: 'Their files have been kept, and everything else works as usual.',
    items: listLibraryProblems(app),
  });
}

function describeDamage(noun: string, { id, name, reason }: DamagedRecord): string {
  const subject = name === id ? `A ${noun}` : `The ${noun} “${name}”`;
  return `${subject} ${reason === 'newerVersion' ? 'needs a newer Wubsmith' : 'is damaged'}`;
}
