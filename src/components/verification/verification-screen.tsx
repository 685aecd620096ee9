import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Illustration } from '@/components/ui/illustration';
import { PanelScreen } from '@/components/ui/panel-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonList } from '@/components/ui/skeleton';
import { VerificationSteps } from '@/components/verification/verification-steps';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useCurrentUser } from '@/queries/use-current-user';
import { useIdVerification } from '@/queries/use-id-verification';
import { navigateBack } from '@/utils/navigate-back';

export function VerificationScreen() {
  const { t } = useTranslation('verification');
  const canGoBack = useNavigation().canGoBack();
  const hasIllustration = !useIsNarrowWindow();
  const user = useCurrentUser();
  const query = useIdVerification();
  const isVerified = user.idStatus === 'verified';

  const footer = isVerified ? (
    <Button label={t('screen.done')} onPress={navigateBack} />
  ) : user.role === 'student' ? (
    <Button
      label={t('screen.browse')}
      variant="outline"
      onPress={() => router.dismissTo('/search')}
    />
  ) : (
    <Button label={t('screen.continue')} variant="outline" onPress={navigateBack} />
  );

  return (
    <PanelScreen
      navigation={canGoBack ? 'back' : 'none'}
      title={isVerified ? t('screen.verifiedTitle') : t('screen.title')}
      subtitle={isVerified ? t('screen.verifiedSubtitle') : t('screen.subtitle')}
      actions={
        hasIllustration && <Illustration name="identity-check" width={canGoBack ? 96 : 140} />
      }
    >
      <ScrollBody footer={footer} onRefresh={query.refetch}>
        {query.isPending && <SkeletonList count={3} style={styles.skeleton} />}
        {query.isLoadingError && (
          <ErrorState error={query.error} onRetry={query.refetch} layout="compact" />
        )}
        {query.data && <VerificationSteps user={user} verification={query.data} />}
      </ScrollBody>
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 0 },
});
