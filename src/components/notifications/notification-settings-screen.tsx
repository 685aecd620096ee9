import { useTranslation } from 'react-i18next';

import type { NotificationCategory } from '@/api/generated';
import { ErrorState } from '@/components/ui/error-state';
import { MenuCard } from '@/components/ui/menu';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/i18n/error-message';
import {
  useNotificationSettings,
  useSetNotificationCategory,
} from '@/queries/use-notification-settings';
import { showSnackbar } from '@/stores/snackbar-store';

import { CATEGORY_ICONS } from './category-icons';
import { PushPermissionNotice } from './push-permission-notice';

const CATEGORIES: NotificationCategory[] = [
  'messages',
  'inspections',
  'roommates',
  'savedListings',
  'account',
];

function CategorySwitch({
  category,
  isMuted,
}: {
  category: NotificationCategory;
  isMuted: boolean;
}) {
  const { t } = useTranslation('notifications');
  const mutation = useSetNotificationCategory(category);

  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      label={t(`categories.${category}.label`)}
      description={t(`categories.${category}.description`)}
      value={mutation.isPending ? mutation.variables : !isMuted}
      onChange={(isEnabled) =>
        mutation.mutate(isEnabled, { onError: (error) => showSnackbar(getErrorMessage(error)) })
      }
    />
  );
}

function NotificationSettingsBody() {
  const { t } = useTranslation('notifications');
  const query = useNotificationSettings();

  if (query.isPending) return <SkeletonList count={CATEGORIES.length} />;
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  const { mutedCategories, isPushAvailable } = query.data;
  // Messages have no row in the list, so without push their switch would control nothing.
  const categories = CATEGORIES.filter((category) => isPushAvailable || category !== 'messages');

  return (
    <ScrollBody>
      <PushPermissionNotice />
      <MenuCard title={t('settings.heading')}>
        {categories.map((category) => (
          <CategorySwitch
            key={category}
            category={category}
            isMuted={mutedCategories.includes(category)}
          />
        ))}
      </MenuCard>
      <Text color="gray600">{t('settings.explanation')}</Text>
    </ScrollBody>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');

  return (
    <StackScreen title={t('settings.title')}>
      <NotificationSettingsBody />
    </StackScreen>
  );
}
