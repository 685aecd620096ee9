import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingAddress } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import { formatLocality } from '@/utils/inspections';

import { openInMaps } from './address-actions';

export function AddressNotice({ address }: { address: ListingAddress }) {
  const { t } = useTranslation('inspections');

  return (
    <Notice
      tone="success"
      icon={MapPin}
      title={address.addressLine}
      message={formatLocality(address)}
    >
      <TextLink
        role="link"
        label={t('address.openInMaps')}
        icon={Navigation}
        onPress={() => openInMaps(address)}
        style={styles.link}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
