import localeNames from '../../constants/localeNames.json';
import type { Voice } from './types';

// Hermes has no Intl.DisplayNames, so the names are bundled.
const NAMES: Record<string, string | undefined> = localeNames;

const subtags = (tag: string): string[] => tag.toLowerCase().split(/[-_]/);

/** "en-GB" becomes "English (United Kingdom)". */
export function languageName(tag: string): string {
  const [language = '', ...rest] = subtags(tag);
  const region = rest.find(part => /^([a-z]{2}|\d{3})$/.test(part));
  const name = NAMES[language] ?? 'Other language';
  const place = region && NAMES[region.toUpperCase()];
  return place ? `${name} (${place})` : name;
}

/** 2 for the same language and region, 1 for the same language, otherwise 0. */
export function closeness(tag: string, to: string): number {
  const [a, b] = [subtags(tag), subtags(to)];
  if (a[0] !== b[0]) {
    return 0;
  }
  return a.join() === b.join() ? 2 : 1;
}

/** The voice to use when the system's own default will not do: the device's language, else English. */
export function nearestVoice(
  voices: Voice[],
  language: string,
): Voice | undefined {
  const find = (tag: string, least: number): Voice | undefined =>
    voices.find(voice => closeness(voice.language, tag) >= least);
  return find(language, 2) ?? find(language, 1) ?? find('en', 1) ?? voices[0];
}
