/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase();
}

/** True when `name` contains every word of `searchText`, ignoring case, accents and order. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const normalizedName = normalizeSearchText(name);
  const words = normalizeSearchText(searchText).split(/[\s\p{P}]+/u);
  return words.every((word) => normalizedName.includes(word));
}
