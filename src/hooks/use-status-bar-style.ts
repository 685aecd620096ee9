import { useFocusEffect } from 'expo-router';
import { setStatusBarStyle } from 'expo-status-bar';
import { useCallback } from 'react';

/** Tabs and stacked screens stay mounted, so the style follows focus and not mount order. */
export function useStatusBarStyle(style: 'light' | 'dark') {
  useFocusEffect(useCallback(() => setStatusBarStyle(style), [style]));
}
