import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device with no motor rejects, and nothing depends on the buzz.
const play = (feedback: Promise<void>) => void Promise.allSettled([feedback]);

export const haptics = {
  select: () => play(selectionAsync()),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
