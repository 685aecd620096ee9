import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { Inspection } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { radii } from '@/constants/theme';
import { useAddressAccessCheck } from '@/queries/use-inspections';
import { formatStart } from '@/utils/inspections';

import { shareInspection } from './address-actions';
import { AddressNotice } from './address-notice';
import { InspectionChecklist } from './inspection-checklist';
import { openBondGuide } from './open-bond-guide';

const MAP_SPAN_METERS = 400;

type InspectionDetailsSheetProps = { inspection: Inspection; isOpen: boolean; onClose: () => void };

/** What a seeker needs on the day: the pin, the checklist and a way to tell a friend. */
export function InspectionDetailsSheet({
  inspection,
  isOpen,
  onClose,
}: InspectionDetailsSheetProps) {
  const { t } = useTranslation(['inspections', 'listing']);
  const { Map } = useAdapters();
  const { address, listing } = inspection;
  useAddressAccessCheck(listing.id, isOpen && Boolean(address));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatStart(inspection)}
      isFooterRaised
      footer={
        address &&
        inspection.status === 'confirmed' && (
          <Button
            label={t('share.action')}
            icon={Share2}
            onPress={() => shareInspection(inspection, address)}
          />
        )
      }
    >
      {address ? (
        <Column gap="sm">
          <Map
            accessibilityLabel={t('listing:area.addressTitle')}
            camera={{ center: address, spanMeters: MAP_SPAN_METERS }}
            pin={{ coordinates: address, label: address.addressLine }}
            isInteractive={false}
            style={styles.map}
          />
          <AddressNotice address={address} />
        </Column>
      ) : (
        <Notice icon={LockKeyhole} message={t('address.unavailable')} />
      )}
      <InspectionChecklist inspectionId={inspection.id} />
      <TextLink
        role="link"
        label={t('listing:warning.bondGuide', { state: listing.state })}
        icon={ShieldCheck}
        onPress={() => {
          onClose();
          openBondGuide(inspection);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 152, borderRadius: radii.card },
});
