import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import type { IdPhotoName } from '@/stores/id-draft-store';
import type { LocalFile } from '@/types/local-file';

type IdPhotoReviewProps = {
  name: IdPhotoName;
  file: LocalFile;
  onRetake: () => void;
  onAccept: () => void;
};

export function IdPhotoReview({ name, file, onRetake, onAccept }: IdPhotoReviewProps) {
  const { t } = useTranslation('verification');

  return (
    <>
      <Image
        source={{ uri: file.uri }}
        accessible
        accessibilityLabel={t(`photos.${name}.label`)}
        contentFit="contain"
        cachePolicy="none"
        style={styles.photo}
      />
      <Text variant="bodyLarge" color="white" align="center" maxFontSizeMultiplier={1.4}>
        {t(`photos.${name}.review`)}
      </Text>
      <ButtonRow>
        <Button label={t('capture.retake')} variant="translucent" onPress={onRetake} />
        <Button label={t('capture.accept')} onPress={onAccept} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.sheet, backgroundColor: colors.black },
});
