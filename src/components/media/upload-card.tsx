import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UploadProps } from '@/components/media/upload-tile';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { BYTES_PER_MEGABYTE } from '@/constants/media';
import { colors, spacing } from '@/constants/theme';

const ICON_SIZE = 48;

/** A full-width row for a single upload, such as a video or a receipt. */
export function UploadCard({ upload, onCancel, onRetry }: UploadProps) {
  const { t } = useTranslation('media');
  const { name, type, byteCount } = upload.file;
  const isVideo = type.startsWith('video/');

  if (upload.status === 'failed') {
    return (
      <Card style={[styles.card, styles.failed]}>
        <IconDisc icon={CircleAlert} size={ICON_SIZE} color="red700" background="red100" />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text weight="bold" color="red700">
            {upload.canRetry ? t('upload.failed') : t('upload.unusable')}
          </Text>
          <Text role="alert" color="red900">
            {upload.errorMessage}
          </Text>
          {upload.canRetry && (
            <TextLink
              label={t('upload.retry')}
              icon={RotateCw}
              color="red700"
              isInline
              onPress={() => onRetry(upload.id)}
            />
          )}
        </Column>
        <IconButton
          icon={X}
          label={t('upload.remove', { name })}
          variant="plain"
          onPress={() => onCancel(upload.id)}
        />
      </Card>
    );
  }

  const totalMegabytes = Math.ceil((byteCount ?? 0) / BYTES_PER_MEGABYTE);
  return (
    <Card style={styles.card}>
      <IconDisc
        icon={isVideo ? Video : FileText}
        size={ICON_SIZE}
        color="white"
        background="gray800"
      />
      <Column gap="xs" isFlexible>
        <Row gap="sm" justify="space-between">
          <Text weight="bold" style={styles.title}>
            {isVideo ? t('upload.uploadingVideo') : t('upload.uploading')}
          </Text>
          <Text weight="bold" color="lime700">
            {t('upload.percentage', { percentage: Math.round(upload.progress * 100) })}
          </Text>
        </Row>
        <ProgressBar progress={upload.progress} label={t('upload.progress', { name })} />
        {isVideo && totalMegabytes > 0 && (
          <Text variant="caption" color="gray600">
            {t('upload.megabytes', {
              sent: Math.floor(totalMegabytes * upload.progress),
              total: totalMegabytes,
            })}
          </Text>
        )}
      </Column>
      <IconButton
        icon={X}
        label={t('upload.cancel', { name })}
        variant="plain"
        onPress={() => onCancel(upload.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  failed: { borderColor: colors.red300, backgroundColor: colors.red50 },
  title: { flexShrink: 1 },
});
