import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/locales';
import { destinationShape, type Notifications, type PhoneNotification } from './types';

/** A channel's importance can never be raised once it exists, so a change needs a new id. */
const CHANNEL_ID = 'alerts-v1';

// Without a handler nothing shows while Pipit is open, and Android hides a banner that has no sound.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the channel, or gives the existing one with whatever the parent has changed in it. */
async function alertChannel() {
  if (Platform.OS !== 'android') return null;
  return Expo.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('alerts.channel'),
    importance: Expo.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
    lockscreenVisibility: Expo.AndroidNotificationVisibility.PUBLIC,
  });
}

async function post(
  { id, title, body, destination }: PhoneNotification,
  trigger: Expo.NotificationTriggerInput,
) {
  await alertChannel();
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: destination ?? {},
      sound: true,
      priority: Expo.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger,
  });
}

export const notifications: Notifications = {
  async permission() {
    const channel = await alertChannel();
    // On Android 13 `granted` stays true when notifications are switched off, and `status` does not.
    const { status, canAskAgain, granted, ios } = await Expo.getPermissionsAsync();
    if (ios?.status === Expo.IosAuthorizationStatus.PROVISIONAL) return 'quiet';
    if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';
    if (channel?.importance === Expo.AndroidImportance.NONE) return 'denied';
    const silent = channel ? channel.importance < Expo.AndroidImportance.DEFAULT : ios?.allowsSound === false;
    return silent ? 'quiet' : 'granted';
  },

  async ask() {
    // Android shows no prompt until a channel exists.
    await alertChannel();
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  show: (notification) => post(notification, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null),

  schedule: (notification, at) =>
    post(notification, { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID }),

  async withdraw(id) {
    await Expo.cancelScheduledNotificationAsync(id);
    await Expo.dismissNotificationAsync(id);
  },

  async withdrawAll() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    function open(response: Expo.NotificationResponse | null) {
      if (!response) return;
      // Otherwise the same tap would be followed again after the next sign-in.
      Expo.clearLastNotificationResponse();
      const destination = destinationShape.safeParse(response.notification.request.content.data).data;
      if (destination) handler(destination);
    }
    open(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
