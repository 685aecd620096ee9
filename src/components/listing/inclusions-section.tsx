import Sofa from 'lucide-react-native/icons/sofa';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { AMENITY_ICONS } from '@/constants/listing-options';

type InclusionsProps = { listing: Listing; billsNote: string };

function BillsDetails({ listing, billsNote }: InclusionsProps) {
  const { t } = useTranslation('listing');
  const { billsIncluded, billsWeeklyEstimate, rentWeekly } = listing;

  if (billsIncluded) return billsNote ? <Text color="gray600">{billsNote}</Text> : null;
  if (!billsWeeklyEstimate)
    return <Notice icon={Zap} title={t('billsExtra')} message={billsNote} />;
  return (
    <Notice
      icon={Zap}
      title={t('inclusions.billsEstimate', { amount: billsWeeklyEstimate })}
      message={t('inclusions.totalEstimate', { amount: rentWeekly + billsWeeklyEstimate })}
    >
      {billsNote ? <Text color="gray600">{billsNote}</Text> : null}
    </Notice>
  );
}

export function InclusionsSection({ listing, billsNote }: InclusionsProps) {
  const { t } = useTranslation('listing');
  const hasInclusions = listing.billsIncluded || listing.furnished || listing.amenities.length > 0;

  return (
    <Column gap="sm">
      <SectionHeading title={t('inclusions.title')} />
      {hasInclusions && (
        <Row gap="sm" isWrapping>
          {listing.billsIncluded && <Tag label={t('billsIncluded')} icon={Zap} />}
          {listing.furnished && <Tag label={t('furnished')} icon={Sofa} />}
          {listing.amenities.map((amenity) => (
            <Tag key={amenity} label={t(`amenity.${amenity}`)} icon={AMENITY_ICONS[amenity]} />
          ))}
        </Row>
      )}
      <BillsDetails listing={listing} billsNote={billsNote} />
    </Column>
  );
}
