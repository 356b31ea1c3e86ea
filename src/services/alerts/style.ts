import { DEFAULT_WORDING, MILESTONES } from '../../constants/milestones';
import type { MilestoneKind } from '../../types/session';
import type { Settings } from '../../types/settings';
import type { AlertStyle } from './types';

export function styleOf(settings: Settings, kind: MilestoneKind): AlertStyle {
  const { wording } = MILESTONES[kind];
  return {
    sound: settings.soundEnabled,
    spoken: settings.speakEnabled && settings.speechVolume > 0,
    recorded:
      settings.speakEnabled && settings[wording] === DEFAULT_WORDING[wording],
  };
}
