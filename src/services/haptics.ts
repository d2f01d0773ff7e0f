import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// In a browser the library would buzz the whole phone at every tap.
const onPhones = (effect: () => Promise<void>) => () => {
  if (Platform.OS !== 'web') effect().catch(() => {});
};

export const haptics = {
  tick: onPhones(() => Haptics.selectionAsync()),
  tap: onPhones(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: onPhones(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: onPhones(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
