import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { navigateBack } from '@/utils/navigate-back';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <StackScreen navigation="none">
      <EmptyState
        illustration="empty-search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: navigateBack }}
      />
    </StackScreen>
  );
}
