import { DEFAULT_SETTINGS } from '../../types/settings';

function whenLocked(os, change) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  return require('./notes').notes.whenLocked({
    ...DEFAULT_SETTINGS,
    ...change,
  });
}

const REWORDED = { phrase30: 'a', phrase5: 'b', phraseEnd: 'c' };

it.each([
  ['android', {}, 'with sound and speaks the whole phrase'],
  ['android', { soundEnabled: false }, 'silent notification and speaks'],
  ['android', { speakEnabled: false }, 'with sound and does not speak'],
  ['ios', {}, 'recording that cannot name the paper, unless'],
  ['ios', { phrase5: 'b' }, 'the plain sound for reworded alerts'],
  ['ios', REWORDED, 'with sound and does not speak'],
  ['ios', { speakEnabled: false }, 'with sound and does not speak'],
  ['ios', { soundEnabled: false }, 'silent notification and does not speak'],
])('says what a locked %s phone does with %j', (os, change, words) => {
  expect(whenLocked(os, change)).toContain(words);
});
