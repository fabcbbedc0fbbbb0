import * as Haptics from "expo-haptics";

export const playTickHaptic = () => Haptics.selectionAsync();

export const playShutterHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

export const playSuccessHaptic = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
