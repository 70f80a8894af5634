import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const haptics = {
  /** `kind` is `selection`, `impact` or `success`. A phone without haptic hardware rejects. */
  playFeedback: (kind) => FEEDBACK_PLAYERS[kind]().catch(() => {}),
};
