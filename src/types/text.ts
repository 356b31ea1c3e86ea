import * as z from 'zod/mini';

// A pasted line break reads as a space, and a NUL would cut the text short inside SQLite.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]+/g;

export const tidyText = (text: string): string =>
  text.replace(CONTROL_CHARACTERS, ' ').trim();

/** Counts code points, so that an emoji is one character and not two. */
const fits = (text: string, max: number): boolean =>
  text.length <= max ||
  (text.length <= 2 * max && Array.from(text).length <= max);

/** One line of trimmed text. Too much is an error, never cut. */
export const line = (name: string, max: number): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite(tidyText),
    z.refine(
      text => fits(text, max),
      `${name} is too long: the limit is ${max} characters.`,
    ),
  );
