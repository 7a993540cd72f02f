import { compact } from 'es-toolkit';

import { deletePack } from '@/src/actions/deletePack';
import { renamePack } from '@/src/actions/renamePack';
import { overwritePack } from '@/src/actions/savePack';
import { sharePackFile } from '@/src/actions/shareProjectFile';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { MenuItem } from '@/src/state/dialogStore';
import type { Pack } from '@/src/storage/records/pack';

type PackCallbacks = { onLoad(): void; onStartFromDemo(): void };

export function showPackMenu(
  app: AppRuntime,
  pack: Pack,
  { onLoad, onStartFromDemo }: PackCallbacks,
): Promise<void> {
  const isUserPack = pack.origin === 'user';
  const isBuiltIn = pack.origin === 'builtin';
  const items: (MenuItem | false)[] = [
    { label: 'Load', icon: 'pads', onSelect: onLoad },
    pack.demo !== undefined && {
      label: 'Start from demo',
      description: 'Load it with its demo beat, ready to overdub',
      icon: 'layers',
      onSelect: onStartFromDemo,
    },
    isUserPack && {
      label: 'Overwrite',
      description: 'Replace it with the current pads',
      icon: 'save',
      onSelect: () => overwritePack(app, pack),
    },
    isUserPack && { label: 'Rename', icon: 'edit', onSelect: () => renamePack(app, pack) },
    !isBuiltIn && {
      label: 'Share pack',
      icon: 'export',
      onSelect: () => sharePackFile(app, pack.id),
    },
    !isBuiltIn && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => deletePack(app, pack),
    },
  ];
  return app.dialogs.showMenu(pack.name, compact(items));
}
