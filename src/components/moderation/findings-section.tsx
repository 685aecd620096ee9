import { useTranslation } from 'react-i18next';

import type { ListingFindings } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { formatMoney } from '@/utils/money';

import { EvidencePhoto } from './evidence-photo';

function RentFigure({
  amount,
  label,
  color,
}: {
  amount: number;
  label: string;
  color?: ColorName;
}) {
  return (
    <Column isFlexible>
      <Text variant="title" color={color}>
        {formatMoney(amount)}
      </Text>
      <Text color="gray600">{label}</Text>
    </Column>
  );
}

export function FindingsSection({ findings }: { findings: ListingFindings }) {
  const { t } = useTranslation('moderation');
  const { copiedPhotos, lowRent } = findings;

  return (
    <>
      {copiedPhotos.length > 0 && (
        <Column gap="md">
          <SectionHeading title={t('findings.copiedPhotos')} />
          {copiedPhotos.map(({ photoKey, originalPhotoKey }) => (
            <Row key={photoKey} gap="md" align="flex-start">
              <EvidencePhoto mediaKey={photoKey} label={t('findings.thisListing')} isCompared />
              <EvidencePhoto
                mediaKey={originalPhotoKey}
                label={t('findings.original')}
                isCompared
              />
            </Row>
          ))}
        </Column>
      )}
      {lowRent && (
        <Column gap="md">
          <SectionHeading title={t('findings.lowRent')} />
          <Card>
            <Row gap="md" align="flex-start">
              <RentFigure
                amount={lowRent.rentWeekly}
                label={t('findings.thisListing')}
                color="red700"
              />
              <RentFigure
                amount={lowRent.medianRentWeekly}
                label={t('findings.median', { listingCount: lowRent.listingCount })}
              />
            </Row>
          </Card>
        </Column>
      )}
    </>
  );
}
