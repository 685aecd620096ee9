import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

/** Replaces the whole app after a render error, so it must not depend on the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <EmptyState
      illustration="server-error"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('crash.action'), onPress: retry }}
    />
  );
}
