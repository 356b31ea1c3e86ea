import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * The browser named by CHROMIUM, or else one on the PATH.
 *
 * @returns {string | undefined}
 */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  return (
    process.env.CHROMIUM ||
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    )
  );
}
