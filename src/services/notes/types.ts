import type { Settings } from '../../types/settings';

/** The sentences that differ between platforms. */
export interface PlatformNotes {
  /** What this device does with an alert while it is locked, in one line. */
  whenLocked(settings: Settings): string;
  /** Which of the device's volumes the speech volume is a share of. */
  volumeName: string;
  /** What to do about notifications that are denied. */
  allowAlerts: string;
  /** Where voices are installed. */
  installVoices: string;
}
