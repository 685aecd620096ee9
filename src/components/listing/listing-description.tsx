import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Languages from 'lucide-react-native/icons/languages';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { IconText } from '@/components/ui/icon-text';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { formatCalendarDate } from '@/utils/dates';

import type { TranslationState } from './use-listing-text';

const COLLAPSIBLE_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 5;

type TranslationProps = { translationState: TranslationState; onToggleOriginal: () => void };

function TranslationStatus({ translationState, onToggleOriginal }: TranslationProps) {
  const { t } = useTranslation('listing');
  if (translationState === 'none') return null;

  const isTranslated = translationState === 'translated';
  return (
    <Row gap="sm" isWrapping>
      <IconText icon={Languages}>{t(`translation.${translationState}`)}</IconText>
      {(isTranslated || translationState === 'showingOriginal') && (
        <TextLink
          label={t(isTranslated ? 'translation.showOriginal' : 'translation.showTranslation')}
          color="blue700"
          isInline
          onPress={onToggleOriginal}
        />
      )}
    </Row>
  );
}

type ListingDescriptionProps = TranslationProps & { listing: Listing; description: string };

export function ListingDescription({
  listing,
  description,
  ...translationProps
}: ListingDescriptionProps) {
  const { t } = useTranslation('listing');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = description.length > COLLAPSIBLE_LENGTH;

  return (
    <Column gap="md">
      <SectionHeading title={t('about.title')} />
      <TranslationStatus {...translationProps} />
      {description ? (
        <Text
          variant="bodyLarge"
          color="gray700"
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {description}
        </Text>
      ) : null}
      {isCollapsible && (
        <TextLink
          label={t(isExpanded ? 'about.showLess' : 'about.showMore')}
          aria-expanded={isExpanded}
          isInline
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <Column gap="sm">
        <IconText icon={Users} color="gray900">
          {listing.occupantCount === 0
            ? t('about.noOccupants')
            : `${t('about.occupants', { count: listing.occupantCount })} · ${t(`household.${listing.householdGender}`)}`}
        </IconText>
        {listing.minimumStayWeeks ? (
          <IconText icon={Hourglass} color="gray900">
            {t('about.minimumStay', { count: listing.minimumStayWeeks })}
          </IconText>
        ) : null}
        {listing.availableUntil ? (
          <IconText icon={CalendarDays} color="gray900">
            {t('about.availableUntil', { date: formatCalendarDate(listing.availableUntil) })}
          </IconText>
        ) : null}
      </Column>
    </Column>
  );
}
