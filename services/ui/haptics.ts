import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a vibrator rejects, which is no concern of the user's.
const ignoringFailure = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  press: (): void => ignoringFailure(impactAsync(ImpactFeedbackStyle.Light)),
  saved: (): void => ignoringFailure(notificationAsync(NotificationFeedbackType.Success)),
  refused: (): void => ignoringFailure(notificationAsync(NotificationFeedbackType.Error)),
};
