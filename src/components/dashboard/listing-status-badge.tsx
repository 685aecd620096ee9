import { useTranslation } from 'react-i18next';

import type { HostListing } from '@/api/generated';
import { Badge, type BadgeTone } from '@/components/ui/badge';

const STATUS_TONES = {
  draft: 'neutral',
  pending: 'info',
  inReview: 'warning',
  live: 'success',
  paused: 'warning',
  filled: 'neutral',
} satisfies Record<string, BadgeTone>;

export function ListingStatusBadge({ listing }: { listing?: HostListing }) {
  const { t } = useTranslation('dashboard');
  const status = listing?.isInReview ? 'inReview' : (listing?.status ?? 'draft');
  if (status === 'removed') return null;

  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
