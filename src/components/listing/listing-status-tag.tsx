import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ListingSummary } from '@/api/generated';
import { Tag } from '@/components/ui/tag';
import { VerifiedMark } from '@/components/ui/verified-mark';

type ListingStatusTagProps = {
  listing: Pick<ListingSummary, 'status' | 'verifiedBadge'>;
  style?: StyleProp<ViewStyle>;
};

/** The label on a listing's photo: its verified badge, or the reason that it is unavailable. */
export function ListingStatusTag({ listing, style }: ListingStatusTagProps) {
  const { t } = useTranslation('listing');

  if (listing.status !== 'live') {
    return (
      <Tag
        label={t(listing.status === 'filled' ? 'taken' : 'unavailable')}
        tone="dark"
        size="small"
        style={style}
      />
    );
  }
  if (!listing.verifiedBadge) return null;
  return (
    <Tag
      label={t('verified')}
      leading={<VerifiedMark size={16} />}
      tone="white"
      size="small"
      style={style}
    />
  );
}
