import type { HostListing } from '@/api/generated';
import type { BadgeTone } from '@/components/ui/badge';

export type VideoStatus = NonNullable<HostListing['videoStatus']>;

export const VIDEO_STATUS_TONES: Record<VideoStatus, BadgeTone> = {
  processing: 'neutral',
  failed: 'danger',
  pending: 'info',
  verified: 'success',
  rejected: 'danger',
};
