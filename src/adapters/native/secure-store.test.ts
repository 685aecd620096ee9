import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from '@/adapters/native/secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('an item is restricted to this device', async () => {
  await nativeSecureStore.setItem('session-token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});
