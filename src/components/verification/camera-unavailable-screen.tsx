import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PermissionActions } from '@/components/media/permission-actions';
import { IconDisc } from '@/components/ui/icon-disc';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

type CameraUnavailableScreenProps = { title: string; isDenied: boolean; onChooseFile: () => void };

export function CameraUnavailableScreen({
  title,
  isDenied,
  onChooseFile,
}: CameraUnavailableScreenProps) {
  const { t } = useTranslation(['verification', 'media']);

  return (
    <StackScreen title={title} navigation="close">
      <ScrollBody
        footer={<PermissionActions onChooseFile={onChooseFile} />}
        contentStyle={styles.content}
      >
        <IconDisc icon={CameraOff} size={112} color="gray800" background="lime100" />
        <Text role="heading" variant="title" align="center">
          {isDenied ? t('media:permission.camera.title') : t('capture.failedTitle')}
        </Text>
        <Text variant="bodyLarge" color="gray600" align="center">
          {isDenied ? t('media:permission.camera.message') : t('capture.failedMessage')}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
