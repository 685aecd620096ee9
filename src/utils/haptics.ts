import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
  void Haptics.selectionAsync();
}

export function playImpactHaptic() {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playWarningHaptic() {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
