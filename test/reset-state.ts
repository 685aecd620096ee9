import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n/i18n';
import { useDeviceStore } from '@/stores/device-store';
import { setEntryPath } from '@/stores/entry-path-store';
import { useOfflineStore } from '@/stores/offline-store';
import { setSessionToken } from '@/stores/session-store';
import { dismissSnackbar } from '@/stores/snackbar-store';
import { clearUserStores } from '@/stores/user-store';
import { apiMock } from '@/test/mock-api';

beforeEach(async () => {
  apiMock.reset();
  setSessionToken(null);
  setEntryPath(null);
  dismissSnackbar();
  useOfflineStore.setState(useOfflineStore.getInitialState());
  useDeviceStore.setState(useDeviceStore.getInitialState());
  await clearUserStores();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
