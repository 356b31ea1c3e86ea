import { existsSync } from 'node:fs';
import { loadScheduler } from './support/fakeNotifee';
import { inProject, read } from './support/tools';

const manifest = variant =>
  read('android/app/src', variant, 'AndroidManifest.xml').replace(
    /<!--.*?-->/gs,
    '',
  );

const permission = (variant, name) =>
  manifest(variant)
    .match(/<uses-permission[^>]*>/g)
    .find(element => element.includes(`"android.permission.${name}"`));

describe('the Android project', () => {
  it('removes network access from the release', () => {
    expect(permission('release', 'INTERNET')).toContain('tools:node="remove"');
  });

  it.each(['POST_NOTIFICATIONS', 'USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'])(
    'asks for %s',
    name => {
      expect(permission('main', name)).toBeDefined();
    },
  );

  it('can see speech engines', () => {
    expect(manifest('main')).toMatch(/<queries>.*TTS_SERVICE.*<\/queries>/s);
  });

  it('keeps the database out of backups', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
  });

  it('has the icon that notifications name', async () => {
    const { scheduler, system } = loadScheduler('android');
    await scheduler.schedule('s', 'end', Date.now() + 3_600_000, 'Maths', {});
    const { smallIcon } = system.triggers()[0].notification.android;
    expect(
      existsSync(
        inProject(`android/app/src/main/res/drawable-mdpi/${smallIcon}.png`),
      ),
    ).toBe(true);
  });
});
