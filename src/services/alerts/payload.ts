// What an alert looks like to notifee, and how to read one back.
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alert } from '../../timing/announcements';
import { alertId } from '../../timing/milestones';
import { MILESTONE_KINDS } from '../../types/session';
import { alertHeading } from './heading';
import type { AlertStyle } from './types';

const urgent = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
};

export const channelId = (sound: boolean): string =>
  sound ? 'alerts-sound' : 'alerts-silent';

/** A channel's sound can never change, so the sound switch chooses between two. */
export const CHANNELS: AndroidChannel[] = [
  { ...urgent, id: channelId(true), name: 'Exam alerts', sound: 'default' },
  {
    ...urgent,
    id: channelId(false),
    name: 'Exam alerts without sound',
    vibration: false,
  },
];

/** notifee reads an Android notification's text as HTML. */
const escapeHtml = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

function forAndroid(
  alert: Alert,
  phrase: string,
  style: AlertStyle,
): Notification {
  const body = escapeHtml(phrase);
  return {
    body,
    android: {
      ...urgent,
      channelId: channelId(style.sound),
      category: AndroidCategory.ALARM,
      // Android 7 has no channels, and takes its sound from here.
      defaults: [style.sound ? AndroidDefaults.ALL : AndroidDefaults.LIGHTS],
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      timestamp: alert.dueAt,
      showTimestamp: true,
      // Its wake lock keeps the device up while the background handler starts speaking.
      lightUpScreen: true,
      pressAction: { id: 'default' },
    },
  };
}

function forIos(alert: Alert, phrase: string, style: AlertStyle): Notification {
  const sound = style.recorded ? `${alert.kind}.wav` : 'default';
  return {
    body: phrase,
    ios: {
      // `sound: undefined` is refused, so the key is left out.
      ...(style.sound && { sound }),
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {
        banner: true,
        list: true,
        badge: false,
        sound: style.sound && !style.spoken,
      },
    },
  };
}

export const toNotification = (
  alert: Alert,
  phrase: string,
  style: AlertStyle,
): Notification => ({
  id: alertId(alert.sessionId, alert.kind),
  title: alertHeading(alert.dueAt),
  data: { ...alert, dueAt: String(alert.dueAt) },
  ...(Platform.OS === 'ios' ? forIos : forAndroid)(alert, phrase, style),
});

export function toAlert(notification?: Notification): Alert | null {
  const data = notification?.data;
  const kind = MILESTONE_KINDS.find(each => each === data?.kind);
  return data && kind
    ? { sessionId: String(data.sessionId), kind, dueAt: Number(data.dueAt) }
    : null;
}
