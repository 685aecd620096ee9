import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { getErrorMessage } from '@/i18n/error-message';
import { useSearchStore } from '@/stores/search-store';
import { ApiError } from '@/utils/api-error';

const INVALID_REQUEST_STATUSES = [400, 422];

const PARAMETER_LABEL_KEYS = {
  campusId: 'filters.university',
  state: 'filters.state',
  suburbId: 'filters.suburb',
  maxRentWeekly: 'filters.maxRent',
  maxCommuteMinutes: 'filters.maxCommute',
  roomType: 'filters.roomType',
  moveIn: 'filters.moveIn',
  householdGender: 'filters.household',
} as const;

function findLabelKey(parameterName: string | undefined) {
  return Object.entries(PARAMETER_LABEL_KEYS).find(([name]) => name === parameterName)?.[1];
}

export function SearchError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation('search');

  if (!(error instanceof ApiError) || !INVALID_REQUEST_STATUSES.includes(error.status)) {
    return <ErrorState title={t('error.title')} error={error} onRetry={onRetry} />;
  }

  const labelKey = findLabelKey(error.fieldErrors[0]?.field);
  const message = getErrorMessage(error);
  return (
    <EmptyState
      illustration="empty-search"
      title={t('error.invalidFilter')}
      message={labelKey ? `${t(labelKey)}: ${message}` : message}
      action={{
        label: t('empty.reset'),
        onPress: () => useSearchStore.setState(useSearchStore.getInitialState()),
      }}
    />
  );
}
