import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import bedroomPhoto from '@/assets/welcome/bedroom.jpg';
import kitchenPhoto from '@/assets/welcome/kitchen.jpg';
import livingRoomPhoto from '@/assets/welcome/living-room.jpg';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { gradients, radii, spacing } from '@/constants/theme';

/** A shorter window has room for the top row of tiles only. */
const MIN_FULL_WINDOW_HEIGHT = 740;

type MessageTileProps = {
  icon: IconComponent;
  message: string;
  gradient: 'lime' | 'commute';
  isFilling?: boolean;
};

function MessageTile({ icon, message, gradient, isFilling }: MessageTileProps) {
  return (
    <LinearGradient
      {...gradients[gradient]}
      style={[styles.tile, styles.messageTile, isFilling && styles.filling]}
    >
      <Icon icon={icon} size={24} color="gray900" />
      <Text variant="bodyLarge" weight="bold" maxFontSizeMultiplier={1.2}>
        {message}
      </Text>
    </LinearGradient>
  );
}

function PhotoTile({ source }: { source: number }) {
  return (
    <View aria-hidden style={[styles.tile, styles.photoTile]}>
      <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function WelcomeTiles() {
  const { t } = useTranslation('onboarding');
  const isTallWindow = useWindowDimensions().height >= MIN_FULL_WINDOW_HEIGHT;

  return (
    <View style={styles.grid}>
      <View style={styles.wideColumn}>
        <PhotoTile source={bedroomPhoto} />
        {isTallWindow && (
          <MessageTile icon={ShieldCheck} message={t('welcome.safety')} gradient="lime" />
        )}
      </View>
      <View style={styles.narrowColumn}>
        <MessageTile
          icon={Languages}
          message={t('welcome.translation')}
          gradient="commute"
          isFilling={!isTallWindow}
        />
        {isTallWindow && <PhotoTile source={kitchenPhoto} />}
        {isTallWindow && <PhotoTile source={livingRoomPhoto} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  wideColumn: { flex: 8, gap: spacing.sm },
  narrowColumn: { flex: 5, minWidth: 128, gap: spacing.sm },
  tile: { borderRadius: radii.card, overflow: 'hidden' },
  filling: { flexGrow: 1 },
  photoTile: { flexGrow: 1, minHeight: 64 },
  messageTile: { justifyContent: 'space-between', gap: spacing.md, padding: 14 },
});
