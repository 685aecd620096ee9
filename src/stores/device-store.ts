import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/constants/languages';

type DeviceState = {
  /** The language last chosen on this device; null follows the system language. */
  language: Language | null;
  /** The user whose data the user stores and the query cache hold. */
  userId: string | null;
};

export const useDeviceStore = create<DeviceState>()(
  persist((): DeviceState => ({ language: null, userId: null }), {
    name: 'device',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setDeviceLanguage(language: Language): void {
  useDeviceStore.setState({ language });
}
