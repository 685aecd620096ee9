import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText } from '@/components/ui/icon-text';
import { hasUnsavedChanges, isEmptyDraft, type ListingDraft } from '@/stores/listing-draft-store';

const STATUS_ICONS = { saved: Check, savedOnDevice: CloudOff, unsaved: Pencil };

type SaveStatusProps = { draft: ListingDraft; hasSyncFailed: boolean };

function getSaveStatus({ draft, hasSyncFailed }: SaveStatusProps) {
  if (draft.isPublished) return hasUnsavedChanges(draft) ? 'unsaved' : null;
  if (isEmptyDraft(draft)) return null;
  return hasSyncFailed ? 'savedOnDevice' : 'saved';
}

export function SaveStatus(props: SaveStatusProps) {
  const { t } = useTranslation('editor');
  const status = getSaveStatus(props);
  if (!status) return null;

  return (
    <IconText icon={STATUS_ICONS[status]} variant="caption" color="gray300" style={styles.status}>
      {t(`saveStatus.${status}`)}
    </IconText>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: 132 },
});
