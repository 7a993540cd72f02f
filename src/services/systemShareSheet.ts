import { shareAsync } from 'expo-sharing';

import { getDeviceFile } from './deviceFileStore';

export async function shareDeviceFile(path: string, mimeType: string): Promise<void> {
  try {
    await shareAsync(getDeviceFile(path).uri, { mimeType });
  } catch (error) {
    // Android rejects the second call of a double tap, while the first opens the sheet.
    if ((error as { code?: string }).code !== 'ERR_SHARING_IN_PROGRESS') {
      throw error;
    }
  }
}
