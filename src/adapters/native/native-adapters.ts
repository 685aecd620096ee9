import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { nativeCamera, NativeCameraView } from '@/adapters/native/camera';
import { NativeDatePicker } from '@/adapters/native/date-picker';
import { fileUploadTransport } from '@/adapters/native/file-upload-transport';
import { NativeLottieView } from '@/adapters/native/lottie';
import { NativeMap } from '@/adapters/native/map';
import { nativeNetwork } from '@/adapters/native/network';
import { nativeNotifications } from '@/adapters/native/notifications';
import { nativeSecureStore } from '@/adapters/native/secure-store';
import { createNativeUploadPart } from '@/adapters/native/upload-part';

export const nativeAdapters: Adapters = {
  CameraView: NativeCameraView,
  DatePicker: NativeDatePicker,
  LottieView: NativeLottieView,
  Map: NativeMap,
  SheetTextInput: BottomSheetTextInput,
  camera: nativeCamera,
  network: nativeNetwork,
  notifications: nativeNotifications,
  secureStore: nativeSecureStore,
  createUploadPart: createNativeUploadPart,
  fileUploadTransport,
  openSettings: () => Linking.openSettings(),
};
