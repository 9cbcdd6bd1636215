import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {LocalNotification, NotificationChannel, notificationTargetSchema} from 'domain/notifications/localNotification';
import {logger} from 'logging/logger';
import {Notifier} from 'services/Notifier';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  alerts: 'Official alerts',
  lightning: 'Nearby lightning',
  reminders: 'Activity reminders',
};

/** Null on iOS, which has no channels. An existing channel keeps the user's settings. */
const createChannel = async (channel: NotificationChannel): Promise<Notifications.NotificationChannel | null> =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(channel, {
        name: CHANNEL_NAMES[channel],
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      })
    : null;

const submitNotification = async (
  {id, channel, title, body, target, isTimeSensitive}: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> => {
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {title, body, data: target, sound: true, interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active'},
    trigger,
  });
};

export const expoNotifier: Notifier = {
  getPermission: async channel => {
    const {status, canAskAgain, granted} = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED) {
      // Before the first prompt, Android reports the status "denied".
      return canAskAgain && !granted ? 'undetermined' : 'denied';
    }
    return (await createChannel(channel))?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  },
  requestPermission: async () => (await Notifications.requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}})).status,
  showNotification: notification => submitNotification(notification, {channelId: notification.channel}),
  scheduleNotification: (notification, time) =>
    submitNotification(notification, {type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: notification.channel}),
  cancelNotification: async id => {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  listScheduledIds: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(({identifier}) => identifier),
  listPresentedIds: async () => (await Notifications.getPresentedNotificationsAsync()).map(({request}) => request.identifier),
  onTap: listener => {
    const handleResponse = ({notification}: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      const {data: target} = notificationTargetSchema.safeParse(notification.request.content.data);
      if (target) {
        listener(target);
      } else {
        logger.warn(`Notification ${notification.request.identifier} has no valid target`);
      }
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },
};
