/** Returns the text in lower case, with one space before each word and no punctuation. */
function toWordSequence(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()}`;
}

/** Returns the longest region that matches at the start of a word in `address`. */
export function findRegion(address: string | null, regions: string[]): string | null {
  if (address === null) return null;
  const addressWords = toWordSequence(address);
  const matchingRegions = regions.filter((region) => {
    const regionWords = toWordSequence(region);
    return regionWords !== ' ' && addressWords.includes(regionWords);
  });
  return matchingRegions.sort((left, right) => right.length - left.length)[0] ?? null;
}
