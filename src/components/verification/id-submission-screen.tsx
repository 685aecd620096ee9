import { useTranslation } from 'react-i18next';

import { PanelScreen } from '@/components/ui/panel-screen';
import { IdSubmissionForm } from '@/components/verification/id-submission-form';
import { useCurrentUser } from '@/queries/use-current-user';
import { useIdDraftStore } from '@/stores/id-draft-store';
import { useStoreHydration } from '@/stores/user-store';

export function IdSubmissionScreen() {
  const { t } = useTranslation('verification');
  const { idStatus } = useCurrentUser();
  const isHydrated = useStoreHydration(useIdDraftStore);

  return (
    <PanelScreen
      navigation="back"
      title={idStatus === 'verified' ? t('steps.id.changeName') : t('submission.title')}
      subtitle={t('submission.subtitle')}
    >
      {isHydrated && <IdSubmissionForm />}
    </PanelScreen>
  );
}
