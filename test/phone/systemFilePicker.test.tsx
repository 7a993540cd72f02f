import { getDocumentAsync } from 'expo-document-picker';

import { createSystemFilePicker } from '@/src/services/systemFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const MIME_TYPES = ['audio/wav'];
const ASSET_WITHOUT_SIZE = { name: 'Kick.wav', uri: 'file:///cache/DocumentPicker/1.wav' };

beforeEach(() => {
  getDocumentAsync.mockReset().mockResolvedValue({ assets: [ASSET_WITHOUT_SIZE] });
});

test('the cache copy of the chosen file is moved to the destination', async () => {
  const moveAsset = jest.fn();

  await createSystemFilePicker(moveAsset)(MIME_TYPES, 'temp/audio');

  expect(moveAsset).toHaveBeenCalledWith(ASSET_WITHOUT_SIZE, 'temp/audio');
});

test('a second call while the picker is open resolves with null', async () => {
  const pickFile = createSystemFilePicker(jest.fn());

  const results = await Promise.all([pickFile(MIME_TYPES, 'a'), pickFile(MIME_TYPES, 'b')]);

  expect(results).toEqual([{ fileName: 'Kick.wav' }, null]);
});

test('the picker opens again after a failure', async () => {
  const pickFile = createSystemFilePicker(jest.fn());
  getDocumentAsync.mockRejectedValueOnce(new Error('The provider is offline'));
  await expect(pickFile(MIME_TYPES, 'a')).rejects.toThrow('offline');

  expect(await pickFile(MIME_TYPES, 'b')).toEqual({ fileName: 'Kick.wav' });
});
