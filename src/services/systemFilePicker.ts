import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import type { FilePicker } from './services';

/** `moveAsset` takes over the picker's copy of the file, which the library never removes. */
export function createSystemFilePicker(
  moveAsset: (asset: DocumentPickerAsset, destinationPath: string) => Promise<void>,
): FilePicker {
  let isOpen = false;

  return async (mimeTypes, destinationPath) => {
    // The library rejects a second call while its picker is open.
    if (isOpen) {
      return null;
    }
    isOpen = true;
    try {
      const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
      const asset = assets?.at(0);
      if (!asset) {
        return null;
      }
      await moveAsset(asset, destinationPath);
      return { fileName: asset.name };
    } finally {
      isOpen = false;
    }
  };
}
