import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { Listing, ListingAddress } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { APPROXIMATE_AREA_RADIUS_METERS } from '@/constants/listing-options';
import { radii } from '@/constants/theme';
import { formatLocality } from '@/utils/inspections';

const AREA_SPAN_METERS = 1250;
const ADDRESS_SPAN_METERS = 400;

function ExactAddress({ address, isOwner }: { address: ListingAddress; isOwner: boolean }) {
  const { t } = useTranslation('listing');
  const { Map } = useAdapters();
  const coordinates = { lat: address.lat, lng: address.lng };

  return (
    <Column gap="sm">
      <SectionHeading title={t('area.addressTitle')} />
      <Map
        accessibilityLabel={t('area.addressTitle')}
        camera={{ center: coordinates, spanMeters: ADDRESS_SPAN_METERS }}
        pin={{ coordinates, label: address.addressLine }}
        isInteractive={false}
        style={styles.map}
      />
      <Notice
        tone="success"
        icon={MapPin}
        title={address.addressLine}
        message={formatLocality(address)}
      />
      {isOwner && (
        <IconText icon={LockKeyhole} variant="caption">
          {t('area.ownerNote')}
        </IconText>
      )}
    </Column>
  );
}

export function AreaSection({ listing, isOwner }: { listing: Listing; isOwner: boolean }) {
  const { t } = useTranslation('listing');
  const { Map } = useAdapters();
  const center = listing.approximateLocation;

  if (listing.address) return <ExactAddress address={listing.address} isOwner={isOwner} />;
  return (
    <Column gap="sm">
      <SectionHeading title={t('area.title')} detail={t('area.circle')} />
      <Map
        accessibilityLabel={t('area.mapLabel', { suburb: listing.suburb })}
        camera={{ center, spanMeters: AREA_SPAN_METERS }}
        circle={{ center, radiusMeters: APPROXIMATE_AREA_RADIUS_METERS, label: listing.suburb }}
        isInteractive={false}
        style={styles.map}
      />
      <IconText icon={LockKeyhole} variant="caption">
        {t('area.addressHidden')}
      </IconText>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 168, borderRadius: radii.card },
});
