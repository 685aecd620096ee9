import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';

import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.regular]: HankenGrotesk_400Regular,
  [fontFamilies.medium]: HankenGrotesk_500Medium,
  [fontFamilies.bold]: HankenGrotesk_700Bold,
};
