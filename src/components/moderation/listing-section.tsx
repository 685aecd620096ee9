import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListingEvidence } from '@/api/generated';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { EvidencePhoto } from './evidence-photo';

type ListingSectionProps = { listing: ListingEvidence; isSnapshot?: boolean };

export function ListingSection({ listing, isSnapshot = false }: ListingSectionProps) {
  const { t } = useTranslation(['moderation', 'listing']);
  const { photoKeys, bondAmount } = listing;
  const paragraphs = [listing.description, listing.billsNote, ...listing.houseRules];

  return (
    <Column gap="md">
      <SectionHeading title={t(isSnapshot ? 'evidence.listingSnapshot' : 'targets.listing')} />
      <Row isWrapping style={styles.photos}>
        {photoKeys.map((photoKey, index) => (
          <EvidencePhoto
            key={photoKey}
            mediaKey={photoKey}
            label={t('listing:gallery.position', { position: index + 1, total: photoKeys.length })}
            style={styles.photo}
          />
        ))}
      </Row>
      <Text variant="bodyLarge" weight="bold">
        {listing.title}
      </Text>
      <Row gap="sm" isWrapping>
        <Tag label={t('listing:weeklyRent', { amount: listing.rentWeekly })} size="small" />
        {bondAmount !== undefined && (
          <Tag label={t('evidence.bond', { amount: bondAmount })} size="small" />
        )}
        <Tag label={t(`listing:roomType.${listing.roomType}`)} size="small" />
        <Tag label={`${listing.suburb}, ${listing.state}`} size="small" />
      </Row>
      <Text color="gray700">{paragraphs.filter(Boolean).join('\n')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  photos: { margin: -spacing.xs },
  photo: { width: '33.33%', padding: spacing.xs },
});
