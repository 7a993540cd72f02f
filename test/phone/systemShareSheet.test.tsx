import { shareAsync } from 'expo-sharing';

import { shareDeviceFile } from '@/src/services/systemShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function rejectNextShare(code) {
  shareAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('a call while the share sheet is open is not an error', async () => {
  rejectNextShare('ERR_SHARING_IN_PROGRESS');

  await expect(shareDeviceFile('Drop.wav', 'audio/wav')).resolves.toBeUndefined();
});

test('any other failure to share rejects', async () => {
  rejectNextShare('ERR_SHARING_FAILED');

  await expect(shareDeviceFile('Drop.wav', 'audio/wav')).rejects.toThrow('ERR_SHARING_FAILED');
});
