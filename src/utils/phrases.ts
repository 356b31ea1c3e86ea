import type { Plan } from '../types/session';

const TITLE = /\{\s*title\s*\}/gi;

export type Named = Pick<Plan, 'title' | 'group'>;

export const fullTitle = ({ title, group }: Named): string =>
  group ? `${title}, ${group}` : title;

/** The replacer is a function so that `$&` in a title stays text. */
export const fillPhrase = (wording: string, session: Named): string =>
  wording.replace(TITLE, () => fullTitle(session));

/** The first placeholder, whole or half typed, that is not `{title}`. */
export const unknownPlaceholder = (wording: string): string | undefined =>
  wording.replace(TITLE, '').match(/\{[^{}]{0,20}\}|\{\w{0,20}|\}/)?.[0];
