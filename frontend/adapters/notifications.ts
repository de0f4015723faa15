import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceToken, NotificationData, NotificationsAdapter } from '../src/shared/adapters';
import { toPermissionState } from './permissions';

/** Matches `defaultChannel` in app.json. */
const CHANNEL_ID = 'default';

function toDeviceToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: data };
}

/** Clears the stored response, or `consumeInitialResponse` would replay the tap. */
function consumeResponse(response: Notifications.NotificationResponse): NotificationData {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Anara',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifications(): NotificationsAdapter {
  // Without a handler, a notification that arrives in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken() {
      try {
        // Android 12 and earlier grant the permission without `requestPermission`.
        await createAndroidChannel();
        return toDeviceToken(await Notifications.getDevicePushTokenAsync());
      } catch {
        return null;
      }
    },

    subscribeToDeviceToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },

    async consumeInitialResponse() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : null;
    },

    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        listener(consumeResponse(response)),
      );
      return () => subscription.remove();
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
