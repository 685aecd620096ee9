import { useEffect, useLayoutEffect } from 'react';

import type { User } from '@/api/generated';
import { getDeviceLanguage, i18n } from '@/i18n/i18n';
import { setDeviceLanguage, useDeviceStore } from '@/stores/device-store';

/** Shows the app in the account's language, else the one chosen on this device, else the system's. */
export function useLanguageSynchronization(user: User | undefined): void {
  const accountLanguage = user?.isOnboarded ? user.language : undefined;
  const chosenLanguage = useDeviceStore((state) => state.language);
  const language = accountLanguage ?? chosenLanguage ?? getDeviceLanguage();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  // The sign-in screen keeps the account's language after the session ends.
  useEffect(() => {
    if (accountLanguage) setDeviceLanguage(accountLanguage);
  }, [accountLanguage]);
}
