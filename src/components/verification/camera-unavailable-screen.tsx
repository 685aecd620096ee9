import { useTranslation } from 'react-i18next';

import { PermissionActions } from '@/components/media/permission-actions';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { StackScreen } from '@/components/ui/stack-screen';

type CameraUnavailableScreenProps = { title: string; isDenied: boolean; onChooseFile: () => void };

export function CameraUnavailableScreen({
  title,
  isDenied,
  onChooseFile,
}: CameraUnavailableScreenProps) {
  const { t } = useTranslation(['verification', 'media']);

  return (
    <StackScreen title={title} navigation="close">
      <EmptyState
        illustration="identity-check"
        title={isDenied ? t('media:permission.camera.title') : t('capture.failedTitle')}
        message={isDenied ? t('media:permission.camera.message') : t('capture.failedMessage')}
      />
      <Footer>
        <PermissionActions onChooseFile={onChooseFile} />
      </Footer>
    </StackScreen>
  );
}
