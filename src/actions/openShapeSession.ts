import type { AudioSource } from '@/src/audio/source/audioSource';
import { openSampleSource } from '@/src/audio/source/sampleSource';
import type { AppStores } from '@/src/state/appStores';
import { getPads, requirePadSample } from '@/src/state/currentPads';
import { getCurrentBpm } from '@/src/state/currentSequence';
import type { PadAssignment } from '@/src/storage/records/pack';
import { createInitialDraft, type ShapeDraft } from '@/src/synth/shape/recipeRules';
import { CancelledError } from '@/src/utils/errors';

export type ShapeSession = ShapeDraft & { pad: PadAssignment; audioSource: AudioSource };

/** Opens the sound of a pad for shaping. Its audio stays open until `signal` aborts. */
export async function openShapeSession(
  app: AppStores,
  padIndex: number,
  signal: AbortSignal,
): Promise<ShapeSession> {
  await app.launch.waitForLibrary();
  const pad = getPads(app)[padIndex];
  const sample = requirePadSample(app, pad);

  const draft = createInitialDraft(sample, app.samples.getState().records, getCurrentBpm(app));
  const audioSource = await openSampleSource(app.services, draft.source);
  if (signal.aborted) {
    await audioSource.close();
    throw new CancelledError();
  }
  signal.addEventListener('abort', () => audioSource.close().catch(app.services.logError));
  return { ...draft, pad, audioSource };
}
