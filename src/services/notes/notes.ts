import { Platform } from 'react-native';
import { MILESTONE_KINDS } from '../../types/session';
import { styleOf } from '../alerts/style';
import { plainAlert } from './plainAlert';
import type { PlatformNotes } from './types';

const allowAlerts = 'Notifications are not allowed for this app.';

const android: PlatformNotes = {
  whenLocked: settings =>
    `When locked, this device shows ${plainAlert(settings)} and ${
      settings.speakEnabled ? 'speaks the whole phrase' : 'does not speak'
    }.`,
  volumeName: 'alarm volume',
  allowAlerts,
  installVoices: 'Voices are installed in Android’s text-to-speech settings.',
};

const ios: PlatformNotes = {
  whenLocked(settings) {
    const recorded = MILESTONE_KINDS.filter(
      kind => styleOf(settings, kind).recorded,
    );
    if (!settings.soundEnabled || !recorded.length) {
      return `When locked, this device shows ${plainAlert(
        settings,
      )} and does not speak.`;
    }
    const reworded =
      recorded.length < 3 ? ' (the plain sound for reworded alerts)' : '';
    return `When locked, this device plays a fixed recording that cannot name the paper${reworded}, unless it is on silent.`;
  },
  volumeName: 'media volume',
  allowAlerts,
  installVoices:
    'Voices are installed in Settings, Accessibility, Spoken Content, Voices.',
};

export const notes: PlatformNotes = Platform.OS === 'ios' ? ios : android;
