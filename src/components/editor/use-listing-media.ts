import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingForm } from '@/components/editor/use-listing-form';
import { MAX_LISTING_PHOTO_COUNT } from '@/constants/listing-limits';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useMediaUpload } from '@/queries/use-media-upload';

export type ListingMedia = ReturnType<typeof useListingMedia>;

/** Owns the pickers and uploads, which must outlive the photo step. */
export function useListingMedia(id: string, form: ListingForm, onUploaded: () => void) {
  const { t } = useTranslation('editor');

  const photoUpload = useMediaUpload({
    purpose: 'listing_photo',
    onUploaded({ key }) {
      form.setValue('photos', [...form.getValues('photos'), key]);
      onUploaded();
    },
  });
  const videoUpload = useMediaUpload({
    purpose: 'listing_video',
    onUploaded({ key }) {
      form.setValue('videoKey', key);
      form.setValue('isVideoFilmedByHost', false);
      onUploaded();
    },
  });

  const unfinishedPhotoCount = photoUpload.uploads.filter(
    (upload) => upload.status === 'uploading' || upload.canRetry,
  ).length;
  const photoCount = form.getValues('photos').length + unfinishedPhotoCount;
  const remainingPhotoCount = MAX_LISTING_PHOTO_COUNT - photoCount;
  const photoLimitMessage = t('photos.limitReached', { maximum: MAX_LISTING_PHOTO_COUNT });
  const [hasExceededLimit, setHasExceededLimit] = useState(false);

  const photoPicker = useMediaPicker({
    id: `listing-photos:${id}`,
    kind: 'photo',
    selectionLimit: Math.max(1, remainingPhotoCount),
    onPick(files) {
      photoUpload.startUploads(files.slice(0, remainingPhotoCount));
      setHasExceededLimit(files.length > remainingPhotoCount);
    },
  });
  const videoPicker = useMediaPicker({
    id: `listing-video:${id}`,
    kind: 'video',
    onPick: (files) => videoUpload.startUploads(files.slice(0, 1)),
  });

  return {
    photoUpload,
    photoPicker,
    photoCount,
    photoLimitError: hasExceededLimit && remainingPhotoCount === 0 ? photoLimitMessage : undefined,
    addPhotos: () => (remainingPhotoCount > 0 ? photoPicker.open() : setHasExceededLimit(true)),
    videoUpload,
    videoPicker,
    hasUnfinishedUploads: photoUpload.uploads.length + videoUpload.uploads.length > 0,
  };
}
