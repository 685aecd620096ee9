import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HostListing } from '@/api/generated';
import type { ListingForm } from '@/components/editor/use-listing-form';
import type { ListingMedia } from '@/components/editor/use-listing-media';
import { VIDEO_STATUS_TONES, type VideoStatus } from '@/components/editor/video-status';
import { AddTile } from '@/components/media/add-tile';
import { MediaPickerSheets } from '@/components/media/media-picker-sheets';
import { UploadCard } from '@/components/media/upload-card';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldError } from '@/components/ui/field';
import { FormCheckbox } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getErrorCodeMessage } from '@/i18n/error-message';
import { useMediaStatus } from '@/queries/use-media-status';
import { formatClockDuration } from '@/utils/clock-duration';
import { getMediaSource } from '@/utils/media-source';

type VideoCardProps = { videoKey: string; reviewStatus?: VideoStatus; onRemove: () => void };

function VideoCard({ videoKey, reviewStatus, onRemove }: VideoCardProps) {
  const { t } = useTranslation(['editor', 'ui']);
  const file = useMediaStatus(videoKey).data;
  const isReady = file?.status === 'ready';
  const isDecided = reviewStatus === 'verified' || reviewStatus === 'rejected';
  const status = file?.status === 'ready' ? (isDecided ? reviewStatus : null) : file?.status;

  return (
    <>
      <Card style={styles.card}>
        <Thumbnail source={isReady ? getMediaSource(videoKey, 'poster') : null} size={64} />
        <Column gap="xs" isFlexible>
          <Text weight="bold">
            {t('video.uploaded')}
            {isReady && ` · ${formatClockDuration(file.durationSec)}`}
          </Text>
          {status && <Badge label={t(`videoStatus.${status}`)} tone={VIDEO_STATUS_TONES[status]} />}
        </Column>
        <IconButton
          icon={X}
          label={t('ui:remove', { name: t('video.title') })}
          variant="plain"
          onPress={onRemove}
        />
      </Card>
      {file?.status === 'failed' && (
        <FieldError message={getErrorCodeMessage(file.failureCode ?? 'video_processing_failed')} />
      )}
      {status === 'rejected' && <FieldError message={t('video.rejected')} />}
    </>
  );
}

type VideoSectionProps = { form: ListingForm; media: ListingMedia; listing?: HostListing };

export function VideoSection({ form, media, listing }: VideoSectionProps) {
  const { t } = useTranslation('editor');
  const videoKey = useWatch({ control: form.control, name: 'videoKey' });
  const removalSheet = useDisclosure();
  const { uploads, cancelUpload, retryUpload } = media.videoUpload;

  function removeVideo() {
    removalSheet.close();
    form.setValue('videoKey', null);
    form.setValue('isVideoFilmedByHost', false);
  }

  return (
    <Column gap="sm">
      <SectionHeading size="small" title={t('video.title')} detail={t('video.limits')} />
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} onCancel={cancelUpload} onRetry={retryUpload} />
      ))}
      {videoKey && (
        <>
          <VideoCard
            videoKey={videoKey}
            reviewStatus={listing?.content.videoKey === videoKey ? listing.videoStatus : undefined}
            onRemove={removalSheet.open}
          />
          <FormCheckbox
            control={form.control}
            name="isVideoFilmedByHost"
            label={t('video.confirmation')}
          />
        </>
      )}
      {!videoKey && uploads.length === 0 && (
        <AddTile
          label={t('optional', { label: t('video.add') })}
          icon={Video}
          onPress={media.videoPicker.open}
        />
      )}
      <IconText icon={BadgeCheck}>{t('video.hint')}</IconText>

      <MediaPickerSheets picker={media.videoPicker} title={t('video.add')} />
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('video.removeTitle')}
        confirmLabel={t('remove')}
        isDestructive
        onConfirm={removeVideo}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
