import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TileFrame, type TileStyleProps } from '@/components/media/tile-frame';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { MediaUpload } from '@/queries/use-media-upload';

export type UploadProps = {
  upload: MediaUpload;
  onCancel: (uploadId: string) => void;
  onRetry: (uploadId: string) => void;
};

/** A photo that is uploading or has failed. It is too small for `upload.errorMessage`; show that nearby. */
export function UploadTile({ upload, onCancel, onRetry, style }: UploadProps & TileStyleProps) {
  const { t } = useTranslation('media');
  const { name, uri } = upload.file;

  if (upload.status === 'uploading') {
    return (
      <TileFrame
        removeLabel={t('upload.cancel', { name })}
        onRemove={() => onCancel(upload.id)}
        style={style}
      >
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <View style={[styles.content, styles.uploading]}>
          <Text weight="bold" color="white">
            {t('upload.percentage', { percentage: Math.round(upload.progress * 100) })}
          </Text>
          <ProgressBar progress={upload.progress} label={t('upload.progress', { name })} isOnDark />
        </View>
      </TileFrame>
    );
  }

  return (
    <TileFrame
      removeLabel={t('upload.remove', { name })}
      onRemove={() => onCancel(upload.id)}
      style={style}
    >
      {upload.canRetry ? (
        <Touchable
          accessibilityHint={upload.errorMessage}
          onPress={() => onRetry(upload.id)}
          style={[styles.content, styles.failed]}
        >
          <Icon icon={RotateCw} size={18} color="red700" />
          <Text variant="caption" color="red700">
            {t('upload.failed')}
          </Text>
          <Text weight="bold" color="red700">
            {t('upload.tapToRetry')}
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          accessibilityHint={upload.errorMessage}
          style={[styles.content, styles.failed]}
        >
          <Icon icon={CircleAlert} size={18} color="red700" />
          <Text weight="bold" color="red700">
            {t('upload.unusable')}
          </Text>
        </View>
      )}
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.sm + spacing.xxs },
  uploading: { gap: spacing.xs, backgroundColor: colors.translucentDark },
  failed: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.red300,
    backgroundColor: colors.red50,
  },
});
