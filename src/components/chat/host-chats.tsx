import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useThreadListings } from '@/queries/use-threads';

import { getListingLabel } from './thread-labels';
import { ThreadList } from './thread-list';

const ALL_LISTINGS = '';

export function HostChats() {
  const { t } = useTranslation('chat');
  const { listingId = ALL_LISTINGS } = useLocalSearchParams<{ listingId?: string }>();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const listingSheet = useDisclosure();
  const listings = useThreadListings().data ?? [];

  const isListingSelected = listingId !== ALL_LISTINGS;
  const selectedTitle = listings.find(({ id }) => id === listingId)?.title ?? t('list.oneRoom');
  const listingOptions = listings.map((listing) => ({
    value: listing.id,
    label: listing.title,
    description: getListingLabel(listing),
  }));

  function clearFilters() {
    setIsUnreadOnly(false);
    router.setParams({ listingId: ALL_LISTINGS });
  }

  const emptyContent =
    isListingSelected || isUnreadOnly
      ? {
          title: t('list.noMatchTitle'),
          message: t('list.noMatchMessage'),
          action: { label: t('list.showAll'), onPress: clearFilters },
        }
      : { title: t('list.emptyTitle'), message: t('list.emptyHost') };

  return (
    <>
      <Row gap="sm" style={styles.filters}>
        <Chip
          role="checkbox"
          label={t('list.unread')}
          isSelected={isUnreadOnly}
          onPress={() => setIsUnreadOnly(!isUnreadOnly)}
        />
        <Chip
          label={isListingSelected ? selectedTitle : t('list.allRooms')}
          trailingIcon={ChevronDown}
          numberOfLines={1}
          onPress={listingSheet.open}
          style={styles.listingChip}
        />
      </Row>
      <ThreadList
        key={`${listingId}:${isUnreadOnly}`}
        filter={{ listingId: listingId || undefined, unread: isUnreadOnly || undefined }}
        emptyState={<EmptyState illustration="empty-chat" {...emptyContent} />}
      />
      <OptionSheet
        isOpen={listingSheet.isOpen}
        onClose={listingSheet.close}
        title={t('list.chooseRoom')}
        options={[{ value: ALL_LISTINGS, label: t('list.allRooms') }, ...listingOptions]}
        value={listingId}
        onSelect={(value) => router.setParams({ listingId: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { margin: spacing.gutter, marginBottom: spacing.sm },
  listingChip: { flexShrink: 1 },
});
