import { lruMemoize } from '@reduxjs/toolkit';
import { closeness, languageName } from './languages';
import type { Voice } from './types';

export interface VoiceOption {
  id: string | null;
  label: string;
  /** What a search looks through. */
  words: string;
}

const fold = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const SYSTEM_DEFAULT: VoiceOption = {
  id: null,
  label: 'System default',
  words: 'system default',
};

function optionsFor(tag: string, name: string, voices: Voice[]): VoiceOption[] {
  const languageWords = fold(`${tag} ${name}`);
  // The system's order can differ between launches, and "voice 2" must stay the same voice.
  return voices
    .sort((a, b) => compare(a.name ?? a.id, b.name ?? b.id))
    .map((voice, index) => {
      const own = `${voice.name ?? `voice ${index + 1}`}${
        voice.highQuality ? ', high quality' : ''
      }`;
      return {
        id: voice.id,
        label: `${name}, ${own}`,
        words: `${languageWords} ${fold(own)}`,
      };
    });
}

/** "System default", then the device's language, then the others by language. */
export const listVoices = lruMemoize(
  (voices: Voice[], deviceLanguage: string): VoiceOption[] => {
    const byTag = new Map<string, Voice[]>();
    for (const voice of voices) {
      const group = byTag.get(voice.language) ?? [];
      byTag.set(voice.language, group);
      group.push(voice);
    }
    const groups = Array.from(byTag, ([tag, group]) => ({
      tag,
      group,
      name: languageName(tag),
      near: closeness(tag, deviceLanguage),
    })).sort((a, b) => b.near - a.near || compare(fold(a.name), fold(b.name)));
    return [SYSTEM_DEFAULT].concat(
      ...groups.map(({ tag, name, group }) => optionsFor(tag, name, group)),
    );
  },
);

/** Matches every word typed, in any order, letter case or accent. */
export function searchVoices(
  options: VoiceOption[],
  query: string,
): VoiceOption[] {
  const words = fold(query).split(/[\s,]+/);
  return options.filter(option =>
    words.every(word => option.words.includes(word)),
  );
}
