import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '@/constants/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'ios_from_right',
  contentStyle: { backgroundColor: colors.white },
};
