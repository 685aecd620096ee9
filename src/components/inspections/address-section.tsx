import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Inspection } from '@/api/generated';
import { MenuRow } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';

import { AddressNotice } from './address-notice';
import { InspectionDetailsSheet } from './inspection-details-sheet';

export function AddressSection({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('inspections');
  const sheet = useDisclosure();
  const { address, status } = inspection;

  if (status === 'requested' || status === 'accepted') {
    return (
      <Notice icon={LockKeyhole} title={t('address.locked')} message={t(`address.${status}`)} />
    );
  }
  if (status !== 'confirmed' && status !== 'completed') return null;
  return (
    <Column>
      {address ? (
        <AddressNotice address={address} />
      ) : (
        <Notice icon={LockKeyhole} message={t('address.unavailable')} />
      )}
      <View style={styles.detailsRow}>
        <MenuRow
          label={t(status === 'confirmed' ? 'actions.details' : 'checklist.title')}
          icon={ClipboardCheck}
          onPress={sheet.open}
        />
      </View>
      <InspectionDetailsSheet inspection={inspection} isOpen={sheet.isOpen} onClose={sheet.close} />
    </Column>
  );
}

const styles = StyleSheet.create({
  detailsRow: { marginBottom: -spacing.md },
});
