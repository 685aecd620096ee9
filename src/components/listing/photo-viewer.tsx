import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

import { MediaModal } from './media-modal';
import { PhotoCarousel } from './photo-carousel';

type PhotoViewerProps = { photoKeys: string[]; initialIndex: number; onClose: () => void };

export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('listing');
  const carouselRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <MediaModal
      title={t('gallery.position', { position: index + 1, total: photoKeys.length })}
      onClose={onClose}
    >
      <PhotoCarousel
        ref={carouselRef}
        photoKeys={photoKeys}
        variant="full"
        contentFit="contain"
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        style={styles.carousel}
      />
      <Row gap="xl" justify="center" style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label={t('gallery.previous')}
          variant="translucent"
          disabled={index === 0}
          onPress={() => carouselRef.current?.prev()}
        />
        <IconButton
          icon={ChevronRight}
          label={t('gallery.next')}
          variant="translucent"
          disabled={index === photoKeys.length - 1}
          onPress={() => carouselRef.current?.next()}
        />
      </Row>
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
  controls: { paddingVertical: spacing.md },
});
