import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { alertId } from '../../timing/milestones';
import { MILESTONE_KINDS } from '../../types/session';
import { CHANNELS, channelId, toAlert, toNotification } from './payload';
import type { AlertScheduler } from './types';

const isAndroid: boolean = Platform.OS === 'android';
/** On iOS an open app's notification is silent whenever the app will speak. */
const CHIME_MS: number = isAndroid ? 2000 : 0;

const isAllowed = (settings: NotificationSettings): boolean =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const isExact = (settings: NotificationSettings): boolean =>
  settings.android.alarm !== AndroidNotificationSetting.DISABLED;

/** Android says DENIED before it has asked, so our channels, made on asking, are the record. */
const hasAsked = async (settings: NotificationSettings): Promise<boolean> =>
  settings.authorizationStatus !== AuthorizationStatus.NOT_DETERMINED &&
  (await notifee.isChannelCreated(channelId(true)));

export const scheduler: AlertScheduler = {
  chimeMs: CHIME_MS,

  async schedule(sessionId, kind, dueAt, phrase, style) {
    const settings = await notifee.getNotificationSettings();
    if (!isAllowed(settings)) {
      return null;
    }
    // Doze holds every other type to one alarm in about nine minutes. But without the permission
    // an alarm clock reports success and schedules nothing, and late is better than never.
    const type = isExact(settings)
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    return notifee.createTriggerNotification(
      toNotification({ sessionId, kind, dueAt }, phrase, style),
      { type: TriggerType.TIMESTAMP, timestamp: dueAt, alarmManager: { type } },
    );
  },

  cancel: notificationId => notifee.cancelTriggerNotification(notificationId),

  cancelAll: sessionId =>
    notifee.cancelAllNotifications(
      MILESTONE_KINDS.map(kind => alertId(sessionId, kind)),
    ),

  async triggers() {
    const listed = await notifee.getTriggerNotifications();
    return listed.flatMap(({ notification }) => {
      const alert = toAlert(notification);
      return alert && notification.id ? { ...alert, id: notification.id } : [];
    });
  },

  async problem(sound) {
    const settings = await notifee.getNotificationSettings();
    if (!isAllowed(settings)) {
      return (await hasAsked(settings)) ? 'denied' : 'unasked';
    }
    // Every reconcile starts here, so the channels exist before any trigger names them.
    await notifee.createChannels(CHANNELS);
    if (await notifee.isChannelBlocked(channelId(sound))) {
      return 'channelBlocked';
    }
    return isExact(settings) ? null : 'inexact';
  },

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    await notifee.createChannels(CHANNELS);
  },

  openSettings(problem, sound) {
    if (!isAndroid) {
      return Linking.openSettings();
    }
    return problem === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings(
          problem === 'channelBlocked' ? channelId(sound) : undefined,
        );
  },

  onDelivery(listener) {
    // iOS reports a delivery only while the app is open, when its own clock does the speaking.
    const relay = async (event: Event, chimeMs: number): Promise<void> => {
      const alert = toAlert(event.detail.notification);
      if (isAndroid && event.type === EventType.DELIVERED && alert) {
        await listener(alert, chimeMs);
      }
    };
    notifee.onBackgroundEvent(event => relay(event, CHIME_MS));
    // For a moment after the app leaves the front, notifee still counts it as open. No headless
    // task then keeps timers running, so speech cannot wait for the chime.
    notifee.onForegroundEvent(event => {
      if (AppState.currentState === 'background') {
        relay(event, 0);
      }
    });
  },
};
