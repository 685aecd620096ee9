import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { IconButton } from '@/components/ui/icon-button';
import { MediaModal } from '@/components/ui/media-modal';
import { Row } from '@/components/ui/stack';
import { ZoomView, type ZoomViewHandle } from '@/components/ui/zoom-view';
import { spacing } from '@/constants/theme';

import { PhotoCarousel } from './photo-carousel';

type PhotoViewerProps = { photoKeys: string[]; initialIndex: number; onClose: () => void };

export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('listing');
  const carouselRef = useRef<CarouselRef>(null);
  const zoomRef = useRef<ZoomViewHandle>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPreviousPhoto() {
    zoomRef.current?.resetZoom();
    carouselRef.current?.prev();
  }

  function showNextPhoto() {
    zoomRef.current?.resetZoom();
    carouselRef.current?.next();
  }

  return (
    <MediaModal
      title={t('gallery.position', { position: index + 1, total: photoKeys.length })}
      onClose={onClose}
    >
      <ZoomView ref={zoomRef} onZoomChange={setIsZoomed}>
        <PhotoCarousel
          ref={carouselRef}
          photoKeys={photoKeys}
          variant="full"
          contentFit="contain"
          initialIndex={initialIndex}
          isSwipeEnabled={!isZoomed}
          onIndexChange={setIndex}
          style={styles.carousel}
        />
      </ZoomView>
      <Row gap="xl" justify="center" style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label={t('gallery.previous')}
          variant="translucent"
          disabled={index === 0}
          onPress={showPreviousPhoto}
        />
        <IconButton
          icon={ChevronRight}
          label={t('gallery.next')}
          variant="translucent"
          disabled={index === photoKeys.length - 1}
          onPress={showNextPhoto}
        />
      </Row>
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
  controls: { paddingVertical: spacing.md },
});
