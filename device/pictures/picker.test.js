import { launchCameraAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { PermissionDenied } from '../system/permissions';
import { pickMedia } from './picker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));

test('a permission refused as the camera launches is named', async () => {
  launchCameraAsync.mockRejectedValue(new Error('User rejected permissions'));
  const error = await pickMedia('photo', 'camera', 1).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(PermissionDenied);
  expect(error.message).toMatch(
    Platform.select({ android: /^Storage access/, ios: /^Camera access/ }),
  );
});
