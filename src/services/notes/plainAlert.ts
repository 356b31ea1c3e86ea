import type { Settings } from '../../types/settings';

export const plainAlert = ({ soundEnabled }: Settings): string =>
  soundEnabled ? 'a notification with sound' : 'a silent notification';
