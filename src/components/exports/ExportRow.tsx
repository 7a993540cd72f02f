import type { ReactElement } from 'react';

import { deleteExport } from '@/src/actions/deleteExport';
import { shareExport } from '@/src/actions/shareExport';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';
import { getFileName } from '@/src/storage/paths';
import type { ExportRecord } from '@/src/storage/records/exportRecord';
import { formatLength, formatTimestamp } from '@/src/utils/formatters';

type Props = { record: ExportRecord };

export function ExportRow({ record }: Props): ReactElement {
  const app = useApp();
  const fileName = getFileName(record.filePath);

  return (
    <ListRow
      title={fileName}
      subtitle={`${formatTimestamp(record.createdAt)} · ${formatLength(record.durationMs)}`}
      trailing={
        <>
          <IconButton
            label={`Share ${fileName}`}
            icon="export"
            variant="plain"
            onPress={() => void shareExport(app, record)}
          />
          <IconButton
            label={`Delete ${fileName}`}
            icon="delete"
            variant="plain"
            onPress={() => void deleteExport(app, record)}
          />
        </>
      }
    />
  );
}
