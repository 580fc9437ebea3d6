import { deburr } from 'es-toolkit/string/deburr';

/** How these letters are typed on a keyboard that lacks them, besides without their accent. */
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
/** Includes the letters that serve as apostrophes. */
const SEPARATOR_PATTERN = /(?:[^\p{L}\p{M}\p{N}]|[ʻʼ])+/u;

/** Lower-cases `text`, removes accents and invisible characters, and respells ß, ø, ł and the like. */
export function normalizeSearchText(text: string): string {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .toLowerCase();
  return deburr(plainText).replaceAll('ς', 'σ');
}

/** The normalized words of `text`. */
export function listSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** `name` in each way that it may be typed, without separators. A search word is a substring. */
export function listSpellings(name: string): string[] {
  const lowerCaseName = name.normalize('NFC').toLowerCase();
  const digraphName = lowerCaseName.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter]);
  return [...new Set([lowerCaseName, digraphName])].map((text) => listSearchWords(text).join(''));
}

/** True when `name` contains every word of `searchText`, ignoring case, accents, spacing and order. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const spellings = listSpellings(name);
  return listSearchWords(searchText).every((word) =>
    spellings.some((spelling) => spelling.includes(word)),
  );
}
