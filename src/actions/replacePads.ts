import type { AppStores } from '@/src/state/appStores';
import { getPads, isSamePad, updatePads } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';

/** Changes `pads`, and shows `message` with an Undo that spares any pad edited in the meantime. */
export function replacePads(app: AppStores, pads: readonly PadAssignment[], message: string): void {
  const previousPads = getPads(app);
  updatePads(app, pads);
  app.toasts.showToast(message, {
    label: 'Undo',
    onPress() {
      const unchangedPads = pads.filter((pad) => isSamePad(pad, getPads(app)[pad.padIndex]));
      updatePads(
        app,
        unchangedPads.map(({ padIndex }) => previousPads[padIndex]),
      );
    },
  });
}
