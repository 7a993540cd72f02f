import { useEffect, useState, type ReactElement } from 'react';

import { listLibraryProblems, showLibraryProblems } from '@/src/actions/checkLibrary';
import { openProjectFile } from '@/src/actions/openProjectFile';
import { runAction } from '@/src/actions/runAction';
import { shareLibraryBackup } from '@/src/actions/shareProjectFile';
import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { EXPORTS_DIRECTORY } from '@/src/storage/paths';
import { measureDirectory } from '@/src/storage/storageUsage';
import { formatByteCount, formatCount } from '@/src/utils/formatters';

type StorageUsage = { totalBytes: number; exportBytes: number };

export function StorageGroup(): ReactElement {
  const app = useApp();
  const sampleCount = useSamples().size;
  const [usage, setUsage] = useState<StorageUsage | null>(null);
  const problemCount = listLibraryProblems(app).length;

  useEffect(() => {
    const { files } = app.services;
    void runAction(app, async () =>
      setUsage({
        totalBytes: await measureDirectory(files, '.'),
        exportBytes: await measureDirectory(files, EXPORTS_DIRECTORY),
      }),
    );
  }, [app, sampleCount]);

  return (
    <CellGroup
      title="Library"
      footer="Your work is stored only on this device. A backup holds every sequence, pack and sample.">
      <ListRow
        title="Storage used"
        subtitle={usage ? `Exports take ${formatByteCount(usage.exportBytes)}` : 'Measuring…'}
        value={usage ? formatByteCount(usage.totalBytes) : undefined}
      />
      <ListRow icon="backup" title="Back up library" onPress={() => void shareLibraryBackup(app)} />
      <ListRow icon="import" title="Open project file" onPress={() => void openProjectFile(app)} />
      {problemCount > 0 && (
        <ListRow
          hasChevron
          isDestructive
          icon="warning"
          title={`${formatCount(problemCount, 'item')} can’t be opened`}
          onPress={() => void showLibraryProblems(app)}
        />
      )}
    </CellGroup>
  );
}
