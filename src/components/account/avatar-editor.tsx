import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MediaPickerSheets } from '@/components/media/media-picker-sheets';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldError } from '@/components/ui/field';
import { MemberAvatar } from '@/components/ui/member-avatar';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useAvatarUpload } from '@/queries/use-avatar-upload';
import { useCurrentUser } from '@/queries/use-current-user';

/** The signed-in user's photo, with controls that change it at once. */
export function AvatarEditor() {
  const { t } = useTranslation(['roommates', 'ui']);
  const { displayName, photoKey } = useCurrentUser();
  const avatar = useAvatarUpload();
  const picker = useMediaPicker({ id: 'avatar', kind: 'photo', onPick: avatar.replacePhoto });
  const removalSheet = useDisclosure();
  const removeAction = {
    label: t('photo.remove'),
    icon: Trash,
    isDestructive: true,
    onPress: removalSheet.open,
  };

  function confirmRemoval() {
    removalSheet.close();
    avatar.removePhoto();
  }

  return (
    <Column gap="sm">
      <Row gap="lg">
        <MemberAvatar member={{ displayName, photoKey }} size={72} />
        {avatar.progress === null ? (
          <Column isFlexible align="flex-start">
            <Button
              label={t(photoKey ? 'photo.change' : 'photo.add')}
              icon={Camera}
              variant="outline"
              size="small"
              isLoading={avatar.isSaving}
              onPress={picker.open}
            />
          </Column>
        ) : (
          <Column isFlexible>
            <ProgressBar progress={avatar.progress} label={t('photo.uploading')} />
            <TextLink label={t('ui:cancel')} onPress={avatar.cancelUpload} />
          </Column>
        )}
      </Row>
      <FieldError message={avatar.errorMessage} />
      <MediaPickerSheets
        picker={picker}
        title={t('photo.title')}
        extraActions={photoKey ? [removeAction] : []}
      />
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('photo.removeTitle')}
        confirmLabel={t('photo.remove')}
        isDestructive
        onConfirm={confirmRemoval}
      />
    </Column>
  );
}
