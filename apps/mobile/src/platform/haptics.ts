import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Lets the hand feel that something worked. A phone without a motor stays still. */
export function buzzSuccess() {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
