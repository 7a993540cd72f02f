import type { AppStores } from '@/src/state/appStores';
import { getPads, isSamePad, updatePads } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';
import { collectPadSampleIds } from '@/src/storage/sampleReferences';
import { formatPads } from '@/src/utils/formatters';

/** Changes `pads`, and shows `message` with an Undo that skips any pad edited in the meantime. */
export function replacePads(
  app: AppStores,
  pads: readonly PadAssignment[],
  message = `Saved to ${formatPads(pads.map((pad) => pad.padIndex))}`,
): void {
  const previousPads = getPads(app);
  updatePads(app, pads);
  app.toasts.showToast(message, {
    label: 'Undo',
    onPress() {
      const unchangedPads = pads.filter((pad) => isSamePad(pad, getPads(app)[pad.padIndex]));
      const restoredPads = unchangedPads
        .map(({ padIndex }) => previousPads[padIndex])
        .filter((pad) => hasAllSamples(app, pad));
      updatePads(app, restoredPads);
    },
  });
}

/** A deletion or a store update can remove a sample while the toast is showing. */
function hasAllSamples(app: AppStores, pad: PadAssignment): boolean {
  return [...collectPadSampleIds([pad])].every((sampleId) => app.samples.getRecord(sampleId));
}
