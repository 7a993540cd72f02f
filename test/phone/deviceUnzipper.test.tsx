import { listContents, unzip } from 'react-native-zip-archive';

import { createDeviceUnzipper } from '@/src/services/deviceUnzipper';

jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///App%20Data/' } } }));
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  subscribe: () => ({ remove: jest.fn() }),
  unzip: jest.fn(),
}));

test('the native module receives percent-decoded paths', async () => {
  await createDeviceUnzipper().extractAll('pack.zip', 'pack');

  expect(unzip).toHaveBeenCalledWith('file:///App Data/pack.zip', 'file:///App Data/pack');
});

test('an entry is listed with its uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: 'kick.wav', size: 900, compressedSize: 20, isDirectory: false },
  ]);

  expect(await createDeviceUnzipper().listEntries('pack.zip')).toEqual([
    { path: 'kick.wav', byteCount: 900, isDirectory: false },
  ]);
});
