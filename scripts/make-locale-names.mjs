// Writes the English names of languages (lower-case keys) and regions (upper-case keys) that label
// voices. The names are Unicode CLDR's, as shipped with Node.
import { writeFileSync } from 'node:fs';

const letters = [...'abcdefghijklmnopqrstuvwxyz'];
const pairs = letters.flatMap(a => letters.map(b => a + b));
const triples = pairs.flatMap(pair => letters.map(c => pair + c));

/** @type {(type: 'language' | 'region', codes: string[]) => [string, string][]} */
const named = (type, codes) => {
  const names = new Intl.DisplayNames('en', { type, fallback: 'none' });
  return codes.flatMap(code => {
    const name = names.of(code);
    return name ? [[code, name]] : [];
  });
};

const regions = [...pairs.map(pair => pair.toUpperCase()), '001', '029', '419'];
writeFileSync(
  new URL('../src/constants/localeNames.json', import.meta.url),
  JSON.stringify(
    Object.fromEntries([
      ...named('language', [...pairs, ...triples]),
      ...named('region', regions),
    ]),
  ) + '\n',
);
