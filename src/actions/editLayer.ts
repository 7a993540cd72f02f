import { changeLayer } from '@/src/recording/edits/changeLayer';
import { removeLayer } from '@/src/recording/edits/removeLayer';
import { getLayerName } from '@/src/recording/layerName';
import type { AppRuntime } from '@/src/state/appRuntime';
import { commitRunningTake } from '@/src/state/runningTake';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Layer } from '@/src/storage/records/sequence';

import { CANCELLED, runAction, type ActionResult } from './runAction';

const SETTING_LABELS = {
  name: 'Rename layer',
  isMuted: 'Mute',
  isSolo: 'Solo',
  volume: 'Volume',
  grid: 'Quantise',
  swing: 'Swing',
} satisfies Partial<Record<keyof Layer, string>>;

type LayerAddress = { sequenceId: string; layerId: string };

export function setLayerSetting<Key extends keyof typeof SETTING_LABELS>(
  app: AppRuntime,
  { sequenceId, layerId }: LayerAddress,
  key: Key,
  value: Layer[Key],
): void {
  editSequence(app, sequenceId, {
    label: SETTING_LABELS[key],
    mergeKey: key === 'volume' ? `volume:${layerId}` : undefined,
    apply: (sequence) => changeLayer(sequence, layerId, { [key]: value }),
  });
}

export function renameLayer(
  app: AppRuntime,
  sequenceId: string,
  layer: Layer,
): Promise<ActionResult> {
  return runAction(app, async () => {
    const name = await app.dialogs.askName({
      title: 'Rename layer',
      initialName: getLayerName(layer),
      confirmLabel: 'Rename',
    });
    if (name === null) {
      return CANCELLED;
    }
    return setLayerSetting(app, { sequenceId, layerId: layer.id }, 'name', name);
  });
}

/** Asks no question, because Undo restores the layer. */
export function deleteSequenceLayer(app: AppRuntime, sequenceId: string, layer: Layer): void {
  commitRunningTake(app);
  editSequence(app, sequenceId, {
    label: 'Delete layer',
    apply: (sequence) => removeLayer(sequence, layer.id),
  });
  app.toasts.showToast('Layer deleted. Undo brings it back.');
}
