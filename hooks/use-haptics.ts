import * as Haptics from 'expo-haptics';

const HAPTICS = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function useHaptics(): typeof HAPTICS {
  return HAPTICS;
}
