import * as Haptics from 'expo-haptics';

const EFFECTS = {
  submit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  blocked: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  void EFFECTS[effect]();
}
