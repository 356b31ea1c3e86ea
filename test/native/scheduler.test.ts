import { AlarmType } from '@notifee/react-native/dist/types/Trigger';
import { EVENT_TYPE, loadScheduler } from './support/fakeNotifee';

const NOW = new Date(2027, 0, 6, 9, 0).getTime();
const DUE = NOW + 55 * 60_000;
const USUAL = { sound: true, spoken: true, recorded: true };

let scheduler, system, native, AppState;

function load(os) {
  jest.useFakeTimers({ now: NOW });
  ({ scheduler, system, native, AppState } = loadScheduler(os));
}

/** Schedules an alert, and returns what reached native code. */
async function schedule({
  id = 's',
  kind = 'm5',
  phrase = 'Maths',
  ...style
} = {}) {
  await scheduler.schedule(id, kind, DUE, phrase, { ...USUAL, ...style });
  return system.triggers().at(-1);
}

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('notifications on %s', os => {
  beforeEach(() => load(os));

  it('schedules the phrase at its due time, and reads it back', async () => {
    expect(await scheduler.schedule('s', 'm5', DUE, 'Maths', USUAL)).toBe(
      's:m5',
    );
    expect(system.triggers()).toMatchObject([
      {
        notification: { title: 'Exam alert at 09:55', body: 'Maths' },
        trigger: { timestamp: DUE },
      },
    ]);
    expect(await scheduler.triggers()).toEqual([
      { id: 's:m5', sessionId: 's', kind: 'm5', dueAt: DUE },
    ]);
  });

  it('passes over a trigger that is not an alert', async () => {
    await native.createTriggerNotification({ id: 'other' }, { timestamp: DUE });
    expect(await scheduler.triggers()).toEqual([]);
  });

  it.each(['unasked', 'denied'])(
    'schedules nothing while %s',
    async permission => {
      system.permission = permission;
      expect(
        await scheduler.schedule('s', 'm5', DUE, 'Maths', USUAL),
      ).toBeNull();
      expect(system.triggers()).toEqual([]);
    },
  );

  it('rejects a time that has passed', async () => {
    await expect(
      scheduler.schedule('s', 'm5', NOW, 'Maths', USUAL),
    ).rejects.toThrow('must be in the future');
  });

  it('cancels a trigger, and leaves a notification that is showing', async () => {
    system.shown.push((await schedule()).notification);
    await scheduler.cancel('s:m5');
    expect(system.triggers()).toEqual([]);
    expect(system.shown).toHaveLength(1);
  });

  it('clears all of one session and none of another', async () => {
    system.shown.push((await schedule({ kind: 'm30' })).notification);
    await schedule({ kind: 'end' });
    await schedule({ id: 'other' });
    await scheduler.cancelAll('s');
    expect(await scheduler.triggers()).toMatchObject([{ id: 'other:m5' }]);
    expect(system.shown).toEqual([]);
  });
});

describe('Android', () => {
  beforeEach(() => load('android'));

  it('uses an alarm clock, or an inexact alarm where that is forbidden', async () => {
    expect((await schedule()).trigger.alarmManager.type).toBe(
      AlarmType.SET_ALARM_CLOCK,
    );
    system.exactAlarms = false;
    expect((await schedule()).trigger.alarmManager.type).toBe(
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
  });

  it.each([
    [true, 'default'],
    [false, undefined],
  ])(
    'with sound %s, names an urgent channel to match',
    async (sound, expected) => {
      await scheduler.problem(sound);
      const { android } = (await schedule({ sound })).notification;
      const channel = system.channels.get(android.channelId);
      expect(channel.sound).toBe(expected);
      expect(channel.importance).toBe(4);
    },
  );

  it('shows on the lock screen with its due time, and opens the app', async () => {
    expect((await schedule()).notification.android).toMatchObject({
      visibility: 1,
      timestamp: DUE,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  it('escapes a title that looks like HTML', async () => {
    const { notification } = await schedule({ phrase: '$& <b>R&amp;D' });
    const escaped = '$&amp; &lt;b&gt;R&amp;amp;D';
    expect(notification.body).toBe(escaped);
    expect(notification.android.style.text).toBe(escaped);
  });

  describe('deliveries', () => {
    const alert = { sessionId: 's', kind: 'm5', dueAt: DUE };
    let listener, notification;
    beforeEach(async () => {
      listener = jest.fn(async () => {});
      scheduler.onDelivery(listener);
      ({ notification } = await schedule());
    });

    it('reports a headless delivery, and no other event', async () => {
      for (const type of Object.values(EVENT_TYPE)) {
        await system.runHeadless(notification, type);
      }
      expect(listener.mock.calls).toEqual([[alert, scheduler.chimeMs]]);
    });

    it('leaves a delivery to the clock while the app is open', () => {
      system.tellOpenApp(notification);
      expect(listener).not.toHaveBeenCalled();
    });

    it('reports one with no wait just after the app has left the front', () => {
      AppState.currentState = 'background';
      system.tellOpenApp(notification);
      expect(listener.mock.calls).toEqual([[alert, 0]]);
    });
  });
});

describe('iOS', () => {
  beforeEach(() => load('ios'));

  it.each(['m30', 'm5', 'end'])('plays the recording for %s', async kind => {
    expect((await schedule({ kind })).notification.ios).toMatchObject({
      sound: `${kind}.wav`,
      interruptionLevel: 'timeSensitive',
    });
  });

  it('plays the plain sound where no recording fits', async () => {
    const { ios } = (await schedule({ recorded: false })).notification;
    expect(ios.sound).toBe('default');
  });

  it('plays neither with sound off', async () => {
    const { ios } = (await schedule({ sound: false, spoken: false }))
      .notification;
    expect(ios).not.toHaveProperty('sound');
    expect(ios.foregroundPresentationOptions.sound).toBe(false);
  });

  it.each([true, false])(
    'sounds in the open app only if it will not speak (speaks: %s)',
    async spoken => {
      const { ios } = (await schedule({ spoken })).notification;
      expect(ios.foregroundPresentationOptions).toMatchObject({
        banner: true,
        sound: !spoken,
      });
    },
  );

  it('does not escape the phrase', async () => {
    expect((await schedule({ phrase: '$& <b>' })).notification.body).toBe(
      '$& <b>',
    );
  });

  it('asks for alerts and sound, and no badge', async () => {
    await scheduler.requestPermission();
    expect(native.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, badge: false }),
    );
  });
});
