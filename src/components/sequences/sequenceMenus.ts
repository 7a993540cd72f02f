import { compact } from 'es-toolkit';

import { doubleSequence } from '@/src/actions/doubleSequence';
import { duplicateSequence } from '@/src/actions/duplicateSequence';
import { openProjectFile } from '@/src/actions/openProjectFile';
import { deleteSequence } from '@/src/actions/recentlyDeleted';
import { renameSequence } from '@/src/actions/renameSequence';
import { shareSequenceFile } from '@/src/actions/shareProjectFile';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { MenuItem } from '@/src/state/dialogStore';
import type { Sequence } from '@/src/storage/records/sequence';

export type SequenceLinks = {
  onOpenOnPads(sequenceId: string): void;
  onOpenEditor(sequenceId: string): void;
  onBuildDrop(sequenceId: string): void;
};

export type ListLinks = {
  onOpenArrange(): void;
  onOpenExports(): void;
  onOpenRecentlyDeleted(): void;
};

export function showSequenceMenu(
  app: AppRuntime,
  { id, name, layers }: Sequence,
  links: SequenceLinks,
): Promise<void> {
  const hasLayers = layers.length > 0;
  const items: (MenuItem | false)[] = [
    { label: 'Edit and export', icon: 'waveform', onSelect: () => links.onOpenEditor(id) },
    hasLayers && { label: 'Build my drop', icon: 'drop', onSelect: () => links.onBuildDrop(id) },
    { label: 'Rename', icon: 'edit', onSelect: () => renameSequence(app, id) },
    { label: 'Duplicate', icon: 'duplicate', onSelect: () => duplicateSequence(app, id) },
    hasLayers && { label: 'Double', icon: 'double', onSelect: () => doubleSequence(app, id) },
    { label: 'Share project file', icon: 'export', onSelect: () => shareSequenceFile(app, id) },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onSelect: () => deleteSequence(app, id),
    },
  ];
  return app.dialogs.showMenu(name, compact(items));
}

export function showListMenu(app: AppRuntime, links: ListLinks): Promise<void> {
  return app.dialogs.showMenu('Sequences', [
    {
      label: 'Arrange',
      description: 'Join sequences into a track',
      icon: 'arrange',
      onSelect: links.onOpenArrange,
    },
    { label: 'Exports', icon: 'file', onSelect: links.onOpenExports },
    { label: 'Open project file', icon: 'import', onSelect: () => openProjectFile(app) },
    { label: 'Recently Deleted', icon: 'delete', onSelect: links.onOpenRecentlyDeleted },
  ]);
}
