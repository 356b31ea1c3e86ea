// Stands in for notifee's native module and the system behind it.
import { loadReactNative } from './reactNative';

const EVENT = 'app.notifee.notification-event';
const STATUS = { unasked: -1, denied: 0, granted: 1 };
export const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3, created: 7 };

/** Loads the app's scheduler over notifee's real JavaScript, validators included. */
export function loadScheduler(os) {
  const triggers = new Map();
  const headlessTasks = new Map();

  const system = {
    permission: 'granted',
    /** What the user answers when asked. */
    answer: 'granted',
    exactAlarms: true,
    channels: new Map(),
    blockedChannel: null,
    shown: [],
    /** The settings screens that were opened. */
    opened: [],
    triggers: () =>
      [...triggers.values()].sort(
        (a, b) => a.trigger.timestamp - b.trigger.timestamp,
      ),
    /** Shows what is due, and returns it. */
    showDue() {
      const due = system
        .triggers()
        .filter(({ trigger }) => trigger.timestamp <= Date.now())
        .map(({ notification }) => notification);
      due.forEach(({ id }) => triggers.delete(id));
      system.shown.push(...due);
      return due;
    },
    /** Runs Android's headless task, and resolves when that would end. */
    runHeadless: (notification, type = EVENT_TYPE.delivered) =>
      headlessTasks.get(EVENT)()({ type, detail: { notification } }),
    tellOpenApp: notification =>
      reactNative.DeviceEventEmitter.emit(EVENT, {
        type: EVENT_TYPE.delivered,
        detail: { notification },
      }),
  };

  const settings = async () =>
    os === 'ios'
      ? { authorizationStatus: STATUS[system.permission], ios: {} }
      : {
          // Android has no "not determined".
          authorizationStatus: Math.max(STATUS[system.permission], 0),
          android: { alarm: Number(system.exactAlarms) },
        };
  const remove = (ids, shownToo) => {
    ids.forEach(id => triggers.delete(id));
    system.shown = system.shown.filter(
      ({ id }) => !shownToo || !ids.includes(id),
    );
  };

  const shared = {
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission: jest.fn(() => {
      system.permission = system.answer;
      return settings();
    }),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: async () => system.triggers(),
  };
  const only = {
    android: {
      ANDROID_API_LEVEL: 36,
      createChannels: async channels =>
        channels.forEach(channel => system.channels.set(channel.id, channel)),
      isChannelCreated: async id => system.channels.has(id),
      isChannelBlocked: async id => id === system.blockedChannel,
      // The type is 0 for all, and 2 for triggers alone.
      cancelAllNotificationsWithIds: async (ids, type) =>
        remove(ids, type === 0),
      openAlarmPermissionSettings: async () => system.opened.push('alarms'),
      openNotificationSettings: async channel =>
        system.opened.push(channel ?? 'notifications'),
    },
    ios: {
      cancelTriggerNotification: async id => remove([id], false),
      cancelAllNotificationsWithIds: async ids => remove(ids, true),
    },
  };

  const native = { ...shared, ...only[os] };
  const reactNative = loadReactNative(os, { NotifeeApiModule: native });
  Object.defineProperty(reactNative, 'AppRegistry', {
    value: {
      registerHeadlessTask: (key, task) => headlessTasks.set(key, task),
    },
  });
  reactNative.Linking.openSettings = async () => system.opened.push('app');
  reactNative.AppState.currentState = 'active';
  const { scheduler } = require('../../../src/services/alerts/scheduler');
  return { scheduler, system, native, AppState: reactNative.AppState };
}
