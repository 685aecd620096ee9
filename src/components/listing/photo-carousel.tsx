import { Image } from 'expo-image';
import type { Ref } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { motion } from '@/constants/theme';
import { getMediaSource } from '@/utils/media-source';

const SWIPE_THRESHOLD = 10;
const RENDERED_PHOTO_COUNT = 3;

type PhotoCarouselProps = {
  photoKeys: string[];
  variant: 'card' | 'full';
  contentFit?: 'cover' | 'contain';
  initialIndex?: number;
  isSwipeEnabled?: boolean;
  onIndexChange: (index: number) => void;
  style: StyleProp<ViewStyle>;
  ref?: Ref<CarouselRef>;
};

/** Leaves vertical drags to the surrounding scroll view, and pinches to a zoom view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture
    .maxPointers(1)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export function PhotoCarousel({
  photoKeys,
  variant,
  contentFit = 'cover',
  initialIndex,
  isSwipeEnabled = true,
  onIndexChange,
  style,
  ref,
}: PhotoCarouselProps) {
  return (
    <Carousel
      ref={ref}
      data={photoKeys}
      defaultIndex={initialIndex}
      loop={false}
      scrollEnabled={isSwipeEnabled}
      overscrollEnabled={false}
      renderWindowSize={RENDERED_PHOTO_COUNT}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={onIndexChange}
      style={style}
      renderItem={({ item: photoKey }) => (
        <Image
          source={getMediaSource(photoKey, variant)}
          placeholder={variant === 'full' ? getMediaSource(photoKey, 'card') : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          // A photo that is decoded at the screen's size blurs when zoomed.
          allowDownscaling={contentFit === 'cover'}
          transition={motion.fastDurationMs}
          accessibilityLabel=""
          style={styles.photo}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' },
});
