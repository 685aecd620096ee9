import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useOwnRoommateProfile } from '@/queries/use-roommates';

import { RoommateProfileForm } from './roommate-profile-form';

export function RoommateProfileScreen() {
  const { t } = useTranslation('roommates');
  const profileQuery = useOwnRoommateProfile();

  if (profileQuery.data !== undefined) return <RoommateProfileForm profile={profileQuery.data} />;
  return (
    <StackScreen title={t('editor.title')}>
      {profileQuery.isError ? (
        <ErrorState error={profileQuery.error} onRetry={profileQuery.refetch} />
      ) : (
        <SkeletonList variant="field" />
      )}
    </StackScreen>
  );
}
