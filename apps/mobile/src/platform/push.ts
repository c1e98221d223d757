import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

// Loaded only where push is on, so that other sites never start the module.
const load = () => import('expo-notifications');

/** Expo Go on Android has no remote notifications. */
export const canReceivePush = () => !(Platform.OS === 'android' && isRunningInExpoGo());

/** This device's Expo push token, or null without permission. */
export async function getPushToken({ ask, channelName }: { ask: boolean; channelName: string }) {
  const notifications = await load();
  if (Platform.OS === 'android') {
    // Android 13 shows no permission prompt until a channel exists.
    await notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await (ask
    ? notifications.requestPermissionsAsync()
    : notifications.getPermissionsAsync());
  return granted ? (await notifications.getExpoPushTokenAsync()).data : null;
}

/** Reports the path in each tapped notification, also in the one that started the app. */
export async function watchPushTaps(onTap: (path: string) => void) {
  const notifications = await load();
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function open(response: ReturnType<typeof notifications.getLastNotificationResponse>) {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string' || !path.startsWith('/')) return;
    notifications.clearLastNotificationResponse();
    onTap(path);
  }

  open(notifications.getLastNotificationResponse());
  const subscription = notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
