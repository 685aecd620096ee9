import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ListingForm } from '@/components/editor/use-listing-form';
import type { ListingMedia } from '@/components/editor/use-listing-media';
import { AddTile } from '@/components/media/add-tile';
import { MediaPickerSheets } from '@/components/media/media-picker-sheets';
import { PhotoTile } from '@/components/media/photo-tile';
import { UploadTile } from '@/components/media/upload-tile';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FieldError } from '@/components/ui/field';
import { SectionHeading } from '@/components/ui/section-heading';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_LISTING_PHOTO_COUNT } from '@/constants/listing-limits';
import { spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getMediaSource } from '@/utils/media-source';

const COLUMN_COUNT = 3;

export function PhotoGrid({ form, media }: { form: ListingForm; media: ListingMedia }) {
  const { t } = useTranslation('editor');
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const [selectedKey, setSelectedKey] = useState('');
  const orderSheet = useDisclosure();
  const removalSheet = useDisclosure();
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tileStyle = {
    width: Math.floor((gridWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT),
  };

  const photos = field.value;
  const { uploads, cancelUpload, retryUpload } = media.photoUpload;
  const uploadErrors = new Set(uploads.flatMap((upload) => upload.errorMessage ?? []));
  const selectedIndex = photos.indexOf(selectedKey);
  const otherPhotos = photos.filter((key) => key !== selectedKey);
  const moveActions = [
    { label: t('photos.makeCover'), icon: Star, index: 0 },
    { label: t('photos.moveEarlier'), icon: ArrowLeft, index: selectedIndex - 1 },
    { label: t('photos.moveLater'), icon: ArrowRight, index: selectedIndex + 1 },
  ]
    .filter(({ index }) => index >= 0 && index < photos.length && index !== selectedIndex)
    .map(({ index, ...action }) => ({
      ...action,
      onPress: () =>
        field.onChange([...otherPhotos.slice(0, index), selectedKey, ...otherPhotos.slice(index)]),
    }));

  function openSheet(sheet: { open: () => void }, key: string) {
    setSelectedKey(key);
    sheet.open();
  }

  return (
    <Column gap="sm">
      <SectionHeading
        size="small"
        title={t('photos.name')}
        detail={t('photos.total', { current: media.photoCount, maximum: MAX_LISTING_PHOTO_COUNT })}
      />
      <View style={styles.grid}>
        {photos.map((key, index) => (
          <PhotoTile
            key={key}
            source={getMediaSource(key, 'card')}
            label={t('photos.label', { position: index + 1 })}
            badge={index === 0 ? t('photos.cover') : undefined}
            onPress={photos.length > 1 ? () => openSheet(orderSheet, key) : undefined}
            onRemove={() => openSheet(removalSheet, key)}
            style={tileStyle}
          />
        ))}
        {uploads.map((upload) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            onCancel={cancelUpload}
            onRetry={retryUpload}
            style={tileStyle}
          />
        ))}
        <AddTile
          label={t('photos.add')}
          onPress={media.addPhotos}
          style={photos.length + uploads.length > 0 ? tileStyle : styles.fullWidth}
        />
      </View>
      <FieldError message={media.photoLimitError ?? fieldState.error?.message} />
      {[...uploadErrors].map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <Text variant="caption" color="gray600">
        {photos.length > 1 ? t('photos.orderHint') : t('photos.hint')}
      </Text>

      <MediaPickerSheets picker={media.photoPicker} title={t('photos.add')} />
      <ActionSheet
        isOpen={orderSheet.isOpen}
        onClose={orderSheet.close}
        title={t('photos.label', { position: selectedIndex + 1 })}
        actions={moveActions}
      />
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('photos.removeTitle')}
        confirmLabel={t('remove')}
        isDestructive
        onConfirm={() => {
          removalSheet.close();
          field.onChange(otherPhotos);
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
});
