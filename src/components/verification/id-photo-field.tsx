import { Image } from 'expo-image';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddTile } from '@/components/media/add-tile';
import { TileFrame } from '@/components/media/tile-frame';
import { Field } from '@/components/ui/field';
import { Touchable } from '@/components/ui/touchable';
import { updateIdDraft, useIdDraftStore, type IdPhotoName } from '@/stores/id-draft-store';

export function IdPhotoField({ name, error }: { name: IdPhotoName; error?: string }) {
  const { t } = useTranslation('verification');
  const file = useIdDraftStore((draft) => draft[name]);
  const openCamera = () =>
    router.push({ pathname: '/verification/capture', params: { photo: name } });
  const removePhoto = () => updateIdDraft({ [name]: null });

  return (
    <Field label={t(`photos.${name}.label`)} error={error} containerStyle={styles.field}>
      {file ? (
        <TileFrame
          removeLabel={t(`photos.${name}.remove`)}
          onRemove={removePhoto}
          style={styles.tile}
        >
          <Touchable
            aria-label={t(`photos.${name}.retake`)}
            onPress={openCamera}
            style={StyleSheet.absoluteFill}
          >
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel=""
              cachePolicy="none"
              // The system can purge a restored draft's file from the cache directory.
              onError={removePhoto}
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        </TileFrame>
      ) : (
        <AddTile
          label={t(`photos.${name}.add`)}
          icon={name === 'selfie' ? ScanFace : Camera}
          onPress={openCamera}
          style={styles.tile}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  tile: { minHeight: 148 },
});
