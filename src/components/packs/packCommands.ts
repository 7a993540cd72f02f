import { compact } from 'es-toolkit';

import { deletePack } from '@/src/actions/deletePack';
import { loadPack } from '@/src/actions/loadPack';
import { renamePack } from '@/src/actions/renamePack';
import type { ActionResult } from '@/src/actions/runAction';
import { overwritePack } from '@/src/actions/savePack';
import { sharePackFile } from '@/src/actions/shareProjectFile';
import { startFromDemo } from '@/src/actions/startFromDemo';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { DialogChoice } from '@/src/state/dialogStore';
import type { Pack } from '@/src/storage/records/pack';

/** An entry of a pack's menu. */
export type PackCommand = DialogChoice & {
  run(app: AppRuntime, pack: Pack): Promise<ActionResult>;
  /** Whether the Pads screen opens once the command is done. */
  opensPads?: boolean;
};

export const LOAD_COMMAND: PackCommand = {
  value: 'load',
  label: 'Load',
  icon: 'pads',
  opensPads: true,
  run: (app, pack) => loadPack(app, pack.id),
};

export const DEMO_COMMAND: PackCommand = {
  value: 'demo',
  label: 'Start from demo',
  description: 'Load it with its demo beat, ready to overdub',
  icon: 'layers',
  opensPads: true,
  run: startFromDemo,
};

const OVERWRITE_COMMAND: PackCommand = {
  value: 'overwrite',
  label: 'Overwrite',
  description: 'Replace it with the current pads',
  icon: 'save',
  run: overwritePack,
};

const RENAME_COMMAND: PackCommand = {
  value: 'rename',
  label: 'Rename',
  icon: 'edit',
  run: renamePack,
};

const SHARE_COMMAND: PackCommand = {
  value: 'share',
  label: 'Share pack',
  icon: 'export',
  run: (app, pack) => sharePackFile(app, pack.id),
};

const DELETE_COMMAND: PackCommand = {
  value: 'delete',
  label: 'Delete',
  icon: 'delete',
  isDestructive: true,
  run: deletePack,
};

export function listPackCommands({ origin, demo }: Pack): PackCommand[] {
  return compact([
    LOAD_COMMAND,
    demo && DEMO_COMMAND,
    origin === 'user' && OVERWRITE_COMMAND,
    origin === 'user' && RENAME_COMMAND,
    origin !== 'builtin' && SHARE_COMMAND,
    origin !== 'builtin' && DELETE_COMMAND,
  ]);
}
