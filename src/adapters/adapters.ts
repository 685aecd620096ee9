import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { CameraAdapter, CameraViewProps } from '@/adapters/camera';
import type { DatePickerProps } from '@/adapters/date-picker';
import type { LottieViewProps } from '@/adapters/lottie';
import type { MapProps } from '@/adapters/map';
import type { NetworkAdapter } from '@/adapters/network';
import type { NotificationsAdapter } from '@/adapters/notifications';
import type { SecureStoreAdapter } from '@/adapters/secure-store';
import type { SheetTextInputProps } from '@/adapters/sheet-text-input';
import type { UploadFile } from '@/adapters/upload-part';

/** The modules that exist only on a phone. An entry point passes them to `AppRoot`. */
export type Adapters = {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  LottieView: ComponentType<LottieViewProps>;
  Map: ComponentType<MapProps>;
  SheetTextInput: ComponentType<SheetTextInputProps>;
  camera: CameraAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  secureStore: SecureStoreAdapter;
  createUploadPart: (file: UploadFile) => Promise<Blob>;
  /** Replaces axios's transport for a single-file upload. */
  fileUploadTransport?: AxiosAdapter;
  openSettings: () => Promise<void>;
};
