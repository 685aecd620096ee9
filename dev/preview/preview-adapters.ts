import { TextInput } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { showSnackbar } from '@/stores/snackbar-store';

import { PreviewCameraView } from './camera-view';
import { PreviewDatePicker } from './date-picker';
import { PreviewMap } from './map';
import { previewNotifications } from './notifications';
import { createPreviewPermission } from './permission';

export const previewAdapters: Adapters = {
  CameraView: PreviewCameraView,
  DatePicker: PreviewDatePicker,
  LottieView: ({ stillFrame }) => stillFrame,
  Map: PreviewMap,
  SheetTextInput: TextInput,
  camera: createPreviewPermission('camera'),
  notifications: previewNotifications,

  network: {
    addConnectionListener(listener) {
      const handleChange = () => listener(navigator.onLine);
      window.addEventListener('online', handleChange);
      window.addEventListener('offline', handleChange);
      return () => {
        window.removeEventListener('online', handleChange);
        window.removeEventListener('offline', handleChange);
      };
    },
  },

  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },

  async createUploadPart({ uri, name, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type });
  },

  openSettings: async () => showSnackbar('On a phone, this opens the system settings.'),
};
