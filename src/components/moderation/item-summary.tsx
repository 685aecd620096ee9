import type { TFunction } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationItem } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { formatClockDuration } from '@/utils/clock-duration';
import { formatRelativeTime } from '@/utils/dates';
import { getThumbnailSource } from '@/utils/media-source';

const NAMESPACES = ['moderation', 'verification'] as const;
const KIND_BADGES = {
  report: { icon: Flag, tone: 'danger' },
  identity: { icon: IdCard, tone: 'info' },
  video: { icon: Video, tone: 'info' },
  listing: { icon: ShieldAlert, tone: 'warning' },
} as const;

function listDetails(item: ModerationItem, t: TFunction<typeof NAMESPACES>) {
  const { listing, report, identity, video, findings } = item;
  return [
    report && t('item.reportCount', { count: report.reportCount }),
    report && !listing && t(`targets.${report.targetType}`),
    identity && t(`verification:documentTypes.${identity.documentType}`),
    video && t('item.walkthrough', { duration: formatClockDuration(video.durationSec) }),
    findings?.copiedPhotos.length && t('findings.copiedPhotos'),
    findings?.lowRent && t('findings.lowRent'),
    listing && `${listing.suburb}, ${listing.state}`,
  ].filter(Boolean);
}

type ItemSummaryProps = { item: ModerationItem; trailing?: ReactNode };

export function ItemSummary({ item, trailing }: ItemSummaryProps) {
  const { t } = useTranslation(NAMESPACES);
  const { kind, listing, report, subject } = item;
  const photoKey = listing ? listing.photoKey : subject?.photoKey;
  const source = getThumbnailSource(photoKey);

  return (
    <Column gap="md">
      <Row gap="sm">
        <Row gap="sm" isWrapping isFlexible>
          <Badge
            {...KIND_BADGES[kind]}
            label={report ? t(`reportBadges.${report.reason}`) : t(`kinds.${kind}`)}
          />
          <Badge label={t(report ? 'item.open' : 'item.pending')} />
        </Row>
        <Text variant="caption" color="gray600">
          {formatRelativeTime(item.createdAt)}
        </Text>
      </Row>
      <Row gap="md">
        {listing ? (
          <Thumbnail source={source} size={48} />
        ) : (
          <Avatar name={item.subjectName} source={source} />
        )}
        <Column isFlexible>
          <Text variant="bodyLarge" weight="bold" numberOfLines={2}>
            {listing?.title ?? item.subjectName}
          </Text>
          <Text color="gray600">{listDetails(item, t).join(' · ')}</Text>
        </Column>
        {trailing}
      </Row>
    </Column>
  );
}
