import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import { Button } from '@/components/ui/button';

type PermissionActionsProps = {
  onChooseFile: () => void;
  /** Called before either action. */
  onPress?: () => void;
};

/** The two ways forward after camera or photo access is denied. */
export function PermissionActions({ onChooseFile, onPress }: PermissionActionsProps) {
  const { t } = useTranslation('media');
  const { openSettings } = useAdapters();

  function runAction(action: () => unknown) {
    onPress?.();
    action();
  }

  return (
    <>
      <Button
        label={t('permission.openSettings')}
        icon={Settings}
        onPress={() => runAction(openSettings)}
      />
      <Button
        label={t('picker.chooseFile')}
        icon={FolderOpen}
        variant="outline"
        onPress={() => runAction(onChooseFile)}
      />
    </>
  );
}
