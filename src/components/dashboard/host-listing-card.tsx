import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HostListing } from '@/api/generated';
import { getDisplayedContent, type DashboardItem } from '@/components/dashboard/dashboard-items';
import { ListingStatusBadge } from '@/components/dashboard/listing-status-badge';
import { EDITOR_STEPS } from '@/components/editor/editor-steps';
import { openEditor } from '@/components/editor/open-editor';
import { VIDEO_STATUS_TONES } from '@/components/editor/video-status';
import { openListing } from '@/components/listing/open-listing';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { hasUnsavedChanges } from '@/stores/listing-draft-store';
import { getThumbnailSource } from '@/utils/media-source';

function VideoBadge({ listing: { verifiedBadge, videoStatus } }: { listing: HostListing }) {
  const { t } = useTranslation(['editor', 'listing']);

  if (verifiedBadge) return <Badge label={t('listing:verified')} icon={BadgeCheck} />;
  if (!videoStatus) return null;
  return (
    <Badge
      label={t(`videoStatus.${videoStatus}`)}
      tone={VIDEO_STATUS_TONES[videoStatus]}
      icon={Video}
    />
  );
}

function ListingCounts({ listing }: { listing: HostListing }) {
  const { t } = useTranslation('dashboard');
  const { id, viewCount, threadCount, unreadThreadCount } = listing;
  const threadLabel = t('threads', { count: threadCount });

  return (
    <>
      <IconText icon={Eye} variant="caption">
        {t('views', { count: viewCount })}
      </IconText>
      <TextLink
        label={
          unreadThreadCount > 0
            ? `${threadLabel} · ${t('unread', { total: unreadThreadCount })}`
            : threadLabel
        }
        icon={MessageCircle}
        variant="caption"
        color={unreadThreadCount > 0 ? 'lime700' : 'gray700'}
        onPress={() => router.navigate({ pathname: '/chats', params: { listingId: id } })}
      />
    </>
  );
}

type HostListingCardProps = { item: DashboardItem; onOpenMenu: (item: DashboardItem) => void };

export function HostListingCard({ item, onOpenMenu }: HostListingCardProps) {
  const { t } = useTranslation(['dashboard', 'editor', 'listing']);
  const { id, draft } = item;
  const publishedListing = item.listing?.status === 'draft' ? undefined : item.listing;
  const { photos = [], rentWeekly, suburb, ...content } = getDisplayedContent(item);
  const title = content.title || t('untitled');
  const details = [suburb?.name, rentWeekly && t('listing:weeklyRent', { amount: rentWeekly })]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card testID="host-listing" style={styles.card}>
      <Touchable
        onPress={() => (publishedListing ? openListing(id) : openEditor(id))}
        style={styles.summary}
      >
        <Thumbnail source={getThumbnailSource(photos[0])} size={76} />
        <Column gap="xxs" isFlexible>
          <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
            {title}
          </Text>
          {details ? <Text color="gray600">{details}</Text> : null}
          <Row gap="xs" isWrapping style={styles.badges}>
            <ListingStatusBadge listing={item.listing} />
            {publishedListing && <VideoBadge listing={publishedListing} />}
          </Row>
          {publishedListing?.isInReview && (
            <Text variant="caption" color="gray600">
              {t('editor:result.inReview.message')}
            </Text>
          )}
        </Column>
      </Touchable>
      <Row style={styles.footer}>
        <Row isFlexible isWrapping style={styles.links}>
          {publishedListing && <ListingCounts listing={publishedListing} />}
          {(!publishedListing || hasUnsavedChanges(draft)) && (
            <TextLink
              label={
                publishedListing
                  ? t('editor:saveStatus.unsaved')
                  : t('continueDraft', {
                      position: draft.stepIndex + 1,
                      total: EDITOR_STEPS.length,
                    })
              }
              icon={Pencil}
              variant="caption"
              onPress={() => openEditor(id)}
            />
          )}
        </Row>
        <IconButton
          icon={Ellipsis}
          label={t('manage', { title })}
          variant="plain"
          onPress={() => onOpenMenu(item)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  badges: { marginTop: spacing.xxs },
  footer: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.gray200,
  },
  links: { columnGap: spacing.lg },
});
