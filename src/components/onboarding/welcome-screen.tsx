import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LogoMark from '@/assets/illustrations/logo-mark.svg';
import { LanguageButton } from '@/components/onboarding/language-picker';
import { SignInForm } from '@/components/onboarding/sign-in-form';
import { WelcomeTiles } from '@/components/onboarding/welcome-tiles';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, gradients, radii, sizes, spacing } from '@/constants/theme';
import { useStatusBarStyle } from '@/hooks/use-status-bar-style';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { getCurrentLanguage } from '@/i18n/i18n';
import { setDeviceLanguage } from '@/stores/device-store';

/** Keeps the field's error and the button above the keyboard. */
const KEYBOARD_CLEARANCE = 124;

export function WelcomeScreen() {
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  const isNarrowWindow = useIsNarrowWindow();
  useStatusBarStyle('light');

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <LinearGradient colors={gradients.slate.colors} style={styles.header}>
          <Row gap="sm" justify="space-between">
            <Row gap="sm" isFlexible>
              <LogoMark aria-hidden width={36} height={36} />
              <Text
                variant={isNarrowWindow ? 'heading' : 'title'}
                style={styles.wordmark}
                color="white"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
              >
                {t('welcome.appName')}
              </Text>
            </Row>
            <LanguageButton value={getCurrentLanguage()} onChange={setDeviceLanguage} />
          </Row>
          <WelcomeTiles />
        </LinearGradient>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <SignInForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  statusBarBackground: { backgroundColor: colors.gray800 },
  content: { flexGrow: 1 },
  header: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.panelOverlap + spacing.gutter,
  },
  wordmark: { flexShrink: 1 },
  panel: {
    marginTop: -sizes.panelOverlap,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
