import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Listing } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, gradients, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatClockDuration } from '@/utils/clock-duration';

import { PhotoCarousel } from './photo-carousel';
import { PhotoViewer } from './photo-viewer';
import { VideoViewer } from './video-viewer';

const MAX_GALLERY_HEIGHT = 444;
const GALLERY_WINDOW_FRACTION = 0.53;

export function useGalleryHeight(): number {
  return Math.min(
    MAX_GALLERY_HEIGHT,
    Math.round(useWindowDimensions().height * GALLERY_WINDOW_FRACTION),
  );
}

export function ListingGallery({ photos, video }: Pick<Listing, 'photos' | 'video'>) {
  const { t } = useTranslation('listing');
  const height = useGalleryHeight();
  const [index, setIndex] = useState(0);
  const photoViewer = useDisclosure();
  const videoViewer = useDisclosure();

  return (
    <View style={[styles.gallery, { height }]}>
      {photos.length > 0 && (
        <>
          <Pressable role="button" aria-label={t('gallery.open')} onPress={photoViewer.open}>
            <PhotoCarousel
              photoKeys={photos}
              variant="full"
              onIndexChange={setIndex}
              style={{ width: '100%', height }}
            />
          </Pressable>
          <Tag
            label={`${index + 1} / ${photos.length}`}
            tone="dark"
            size="small"
            style={styles.counter}
          />
        </>
      )}
      <LinearGradient {...gradients.photoScrim} style={styles.scrim} />
      {video && (
        <Touchable onPress={videoViewer.open} style={styles.videoButton}>
          <Icon icon={Play} size={14} fill="gray800" />
          <Text weight="bold" maxFontSizeMultiplier={1.3}>
            {t('gallery.verifiedVideo')}
          </Text>
          <Text color="gray600" maxFontSizeMultiplier={1.3}>
            {formatClockDuration(video.durationSec)}
          </Text>
        </Touchable>
      )}
      {photoViewer.isOpen && (
        <PhotoViewer photoKeys={photos} initialIndex={index} onClose={photoViewer.close} />
      )}
      {videoViewer.isOpen && video && (
        <VideoViewer videoKey={video.key} onClose={videoViewer.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.gray200 },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 130, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: sizes.panelOverlap + spacing.gutter,
    pointerEvents: 'none',
  },
  videoButton: {
    position: 'absolute',
    left: spacing.gutter,
    bottom: sizes.panelOverlap + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
});
