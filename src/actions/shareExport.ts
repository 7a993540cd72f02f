import type { AppRuntime } from '@/src/state/appRuntime';
import { getFileName } from '@/src/storage/paths';
import type { ExportRecord } from '@/src/storage/records/exportRecord';
import { UserFacingError } from '@/src/utils/errors';

import { runAction, type ActionResult } from './runAction';

export function shareExport(app: AppRuntime, { filePath }: ExportRecord): Promise<ActionResult> {
  return runAction(app, async () => {
    if (!(await app.services.files.exists(filePath))) {
      throw new UserFacingError(`“${getFileName(filePath)}” is missing`, {
        detail: 'Delete it from this list, and export the sequence again.',
      });
    }
    await app.services.shareFile(filePath, 'audio/wav');
  });
}
