const WORD = /[\p{L}\p{N}]+/gu;

/** A building or lot number may follow a region without a space, as in "중동101동". "중동1길" is a road. */
const NUMBER_SUFFIX = /^(?!\d+(번?길|로))\d/;

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** Returns a key that is equal for names that differ only in spaces, punctuation and letter case. */
function toRegionKey(region: string): string {
  return listWords(region).join('') || region;
}

/** Returns the element of `regions` that has the same key as `name`. */
export function findRegionByName(name: string | null, regions: string[]): string | null {
  return (name && regions.find((region) => toRegionKey(region) === toRegionKey(name))) || null;
}

/** Keeps the first spelling of each region. */
export function deduplicateRegions(regions: string[]): string[] {
  const keys = new Set(regions.map(toRegionKey));
  return regions.filter((region) => keys.delete(toRegionKey(region)));
}

/** True if the words from wordIndex on spell regionKey. */
function spellsRegion(words: string[], wordIndex: number, regionKey: string): boolean {
  const word = words[wordIndex];
  if (word === undefined) return false;
  if (word === regionKey) return true;
  if (word.startsWith(regionKey)) return !/\d$/.test(regionKey) && NUMBER_SUFFIX.test(word.slice(regionKey.length));
  return regionKey.startsWith(word) && spellsRegion(words, wordIndex + 1, regionKey.slice(word.length));
}

/** Returns the longest region that matches whole words of `address`. */
export function findRegion(address: string | null, regions: string[]): string | null {
  if (address === null) return null;
  const words = listWords(address);
  const matches = regions
    .map((region) => ({ region, key: toRegionKey(region) }))
    .filter(({ key }) => words.some((_, wordIndex) => spellsRegion(words, wordIndex, key)));
  return matches.sort((left, right) => right.key.length - left.key.length)[0]?.region ?? null;
}
