import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor has nothing to tell the user.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tick: (): void => quietly(selectionAsync()),
  saved: (): void => quietly(notificationAsync(NotificationFeedbackType.Success)),
};
