import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { CameraHandle } from '@/adapters/camera';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { IdPhotoName } from '@/stores/id-draft-store';
import type { LocalFile } from '@/types/local-file';

const SHUTTER_SIZE = 72;

type IdViewfinderProps = {
  name: IdPhotoName;
  onCapture: (file: LocalFile) => Promise<void>;
  onCameraError: () => void;
  onChooseFile: () => void;
};

export function IdViewfinder({ name, onCapture, onCameraError, onChooseFile }: IdViewfinderProps) {
  const { t } = useTranslation(['verification', 'media']);
  const { CameraView } = useAdapters();
  const cameraRef = useRef<CameraHandle>(null);
  const [canCapture, setCanCapture] = useState(false);

  async function capturePhoto() {
    if (!cameraRef.current) return;
    setCanCapture(false);
    await cameraRef.current
      .takePhoto()
      .then(
        ({ uri }) => onCapture({ uri, name: `${name}.jpg`, type: 'image/jpeg' }),
        onCameraError,
      );
    setCanCapture(true);
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing={name === 'selfie' ? 'front' : 'back'}
          onReady={() => setCanCapture(true)}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.guide, styles[name]]} />
      </View>
      <Text variant="bodyLarge" color="white" align="center" maxFontSizeMultiplier={1.4}>
        {t(`photos.${name}.instruction`)}
      </Text>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('capture.shutter')}
          disabled={!canCapture}
          onPress={capturePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <TextLink
          label={t('media:picker.chooseFile')}
          icon={FolderOpen}
          color="white"
          onPress={onChooseFile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  guide: { maxHeight: '90%', borderWidth: 3, borderColor: colors.lime300, pointerEvents: 'none' },
  document: { width: '88%', aspectRatio: 1.5, borderRadius: radii.card },
  selfie: { width: '64%', aspectRatio: 0.76, borderRadius: '50%' },
  controls: { alignItems: 'center', gap: spacing.xs },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.lime300 },
});
