import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { PermissionActions } from '@/components/media/permission-actions';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { MediaPicker } from '@/hooks/use-media-picker';

type MediaPickerSheetsProps = {
  picker: MediaPicker;
  title: string;
  /** Listed after the sources, such as "Remove photo". */
  extraActions?: readonly SheetAction[];
};

export function MediaPickerSheets({ picker, title, extraActions = [] }: MediaPickerSheetsProps) {
  const { t } = useTranslation('media');
  const { kind, pickFrom, sourceSheet, permissionSheet, deniedSource } = picker;

  return (
    <>
      <ActionSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={title}
        actions={[
          {
            label: kind === 'video' ? t('picker.recordVideo') : t('picker.takePhoto'),
            icon: kind === 'video' ? Video : Camera,
            onPress: () => pickFrom('camera'),
          },
          {
            label: t('picker.chooseFromLibrary'),
            icon: Images,
            onPress: () => pickFrom('library'),
          },
          {
            label: kind === 'photoOrPdf' ? t('picker.choosePdf') : t('picker.chooseFile'),
            icon: FolderOpen,
            onPress: () => pickFrom('files'),
          },
          ...extraActions,
        ]}
      />
      <Sheet
        isOpen={permissionSheet.isOpen}
        onClose={permissionSheet.close}
        title={t(`permission.${deniedSource}.title`)}
        footer={
          <PermissionActions
            onPress={permissionSheet.close}
            onChooseFile={() => pickFrom('files')}
          />
        }
      >
        <Text variant="bodyLarge" color="gray600">
          {t(`permission.${deniedSource}.message`)}
        </Text>
      </Sheet>
    </>
  );
}
