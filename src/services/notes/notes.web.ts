import { plainAlert } from './plainAlert';
import type { PlatformNotes } from './types';

export const notes: PlatformNotes = {
  whenLocked: settings =>
    `When locked or hidden, this tab shows ${plainAlert(settings)} and ${
      settings.speakEnabled ? 'speaks the whole phrase' : 'does not speak'
    }; closed or asleep, it does nothing.`,
  volumeName: 'system volume',
  allowAlerts:
    'To allow them, open this site’s settings from the icon beside the address bar, and set Notifications to Allow.',
  installVoices:
    'A browser uses the voices installed in the system’s speech settings.',
};
