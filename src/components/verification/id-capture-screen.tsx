import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraUnavailableScreen } from '@/components/verification/camera-unavailable-screen';
import { CaptureLayout } from '@/components/verification/capture-layout';
import { IdPhotoReview } from '@/components/verification/id-photo-review';
import { IdViewfinder } from '@/components/verification/id-viewfinder';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { getErrorMessage } from '@/i18n/error-message';
import { updateIdDraft } from '@/stores/id-draft-store';
import { showSnackbar } from '@/stores/snackbar-store';
import type { LocalFile } from '@/types/local-file';
import { navigateBack } from '@/utils/navigate-back';
import { preparePhoto } from '@/utils/prepare-upload';

export function IdCaptureScreen() {
  const { t } = useTranslation('verification');
  const name =
    useLocalSearchParams<{ photo?: string }>().photo === 'selfie' ? 'selfie' : 'document';
  const permission = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const picker = useMediaPicker({
    id: `id-${name}`,
    kind: 'photo',
    onPick: ([file]) => file && reviewPhoto(file),
  });
  const title = t(`photos.${name}.label`);
  const chooseFile = () => picker.pickFrom('files');

  function reviewPhoto(file: LocalFile) {
    return preparePhoto(file).then(setPhoto, (error) => showSnackbar(getErrorMessage(error)));
  }

  function acceptPhoto() {
    updateIdDraft({ [name]: photo });
    navigateBack();
  }

  if (photo) {
    return (
      <CaptureLayout title={title}>
        <IdPhotoReview
          name={name}
          file={photo}
          onRetake={() => setPhoto(null)}
          onAccept={acceptPhoto}
        />
      </CaptureLayout>
    );
  }
  if (hasCameraFailed || (permission !== null && permission !== 'granted')) {
    return (
      <CameraUnavailableScreen
        title={title}
        isDenied={!hasCameraFailed}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <CaptureLayout title={title}>
      {permission === 'granted' && (
        <IdViewfinder
          name={name}
          onCapture={reviewPhoto}
          onCameraError={() => setHasCameraFailed(true)}
          onChooseFile={chooseFile}
        />
      )}
    </CaptureLayout>
  );
}
