import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { PhotoCarousel } from './photo-carousel';

export const CARD_PHOTO_HEIGHT = 200;
const MAX_CARD_PHOTO_COUNT = 4;

export function CardPhotos({ photoKeys }: { photoKeys: string[] }) {
  const [activeIndex, setActiveIndex] = useState(0);
  const visibleKeys = photoKeys.slice(0, MAX_CARD_PHOTO_COUNT);

  return (
    <View aria-hidden style={styles.container}>
      <PhotoCarousel
        photoKeys={visibleKeys}
        variant="card"
        onIndexChange={setActiveIndex}
        style={styles.carousel}
      />
      {visibleKeys.length > 1 && (
        <View style={styles.dots}>
          {visibleKeys.map((photoKey, index) => (
            <View key={photoKey} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.gray200 },
  carousel: { width: '100%', height: CARD_PHOTO_HEIGHT },
  dots: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedDark,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.mutedWhite },
  activeDot: { width: 18, backgroundColor: colors.white },
});
