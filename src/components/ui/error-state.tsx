import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/error-message';
import { hasErrorCode, isNetworkError } from '@/utils/api-error';

import { EmptyState, type EmptyStateProps } from './empty-state';

type ErrorStateProps = Pick<EmptyStateProps, 'layout' | 'message' | 'children'> & {
  /** Selects the illustration and the default message. */
  error?: unknown;
  title?: string;
  onRetry: () => unknown;
};

export function ErrorState({ error, title, message, onRetry, ...props }: ErrorStateProps) {
  const { t } = useTranslation('ui');
  const [isRetrying, setIsRetrying] = useState(false);
  const isOffline = isNetworkError(error);
  // The message of `internal_error` would repeat the default title.
  const hasSpecificCause = Boolean(error) && !hasErrorCode(error, 'internal_error');

  function handleRetry() {
    setIsRetrying(true);
    void Promise.allSettled([onRetry()]).then(() => setIsRetrying(false));
  }

  return (
    <EmptyState
      {...props}
      illustration={isOffline ? 'offline' : 'server-error'}
      title={title ?? t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={message ?? (hasSpecificCause ? getErrorMessage(error) : t('errorMessage'))}
      action={{ label: t('retry'), icon: RotateCw, isLoading: isRetrying, onPress: handleRetry }}
    />
  );
}
