import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import type { CameraViewProps } from '@/adapters/camera';
import { createNativeUploadPart } from '@/adapters/native/upload-part';
import type { PermissionAdapter, PermissionStatus } from '@/adapters/permission';

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: 'file:///camera/photo.jpg', width: 3000, height: 4000 }),
  }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="camera-view" />;
}

export function createFakePermission(status: PermissionStatus): PermissionAdapter {
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => status),
  };
}

/**
 * Functions are Jest spies. The map and the date picker expose their props, so that a test can
 * call `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`.
 */
export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  const secureItems = new Map<string, string>();

  return {
    CameraView: FakeCameraView,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    LottieView: () => <View testID="lottie-view" />,
    Map: (props) => <View testID="map" {...props} />,
    SheetTextInput: TextInput,
    camera: createFakePermission('granted'),
    network: { addConnectionListener: jest.fn(() => jest.fn()) },
    notifications: {
      ...createFakePermission('denied'),
      getDeviceToken: jest.fn(async () => ({ platform: 'ios' as const, token: 'device-token' })),
      addTokenListener: jest.fn(() => jest.fn()),
      takeLaunchNotification: jest.fn(() => null),
      addTapListener: jest.fn(() => jest.fn()),
      setAlertFilter: jest.fn(),
      setBadgeCount: jest.fn(async () => {}),
    },
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    createUploadPart: createNativeUploadPart,
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
