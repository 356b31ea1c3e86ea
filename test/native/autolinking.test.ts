import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { inProject, reactNativeCli, read } from './support/tools';

const NATIVE = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    ['android', 'ios'].some(folder =>
      existsSync(inProject('node_modules', name, folder)),
    ),
);

let linked;

beforeAll(async () => {
  linked = JSON.parse(await reactNativeCli('config')).dependencies;
}, 120_000);

it('links the dependencies that have native code, and nothing else', () => {
  expect(NATIVE).toContain('react-native-tts');
  expect(Object.keys(linked).sort()).toEqual([...NATIVE].sort());
});

describe.each(NATIVE)('%s', name => {
  it('autolinks on both platforms', () => {
    const { android, ios } = linked[name].platforms;
    expect(android.packageInstance).toMatch(/^new \w+\(/);
    expect(existsSync(ios.podspecPath)).toBe(true);
  });

  it('does not call jcenter(), which Gradle 9 removed', () => {
    const { sourceDir } = linked[name].platforms.android;
    const scripts = readdirSync(sourceDir).filter(file =>
      /\.gradle(\.kts)?$/.test(file),
    );
    expect(scripts).not.toEqual([]);
    expect(
      scripts.filter(file => /jcenter\s*\(/.test(read(sourceDir, file))),
    ).toEqual([]);
  });
});
