import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export function playStepHaptic(): void {
  void selectionAsync();
}

export function playSaveHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
