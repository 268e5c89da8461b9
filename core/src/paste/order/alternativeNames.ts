import { canOmitNamePart, findDishType, listImpliedNames, splitDishName, SYNONYM_GROUPS } from '../vocabulary/food';
import { STOP_WORDS } from '../vocabulary/grammar';

const MAX_RUN_LENGTH = 8;
/** First characters that name a dish on their own: 갓 for 갓김치, A for A세트. */
const DISTINCTIVE_INITIAL = /^(?:[갓톳굴닭]|파(?=김치)|[a-z](?=[가-힣]))/;

/** Returns every run of at most MAX_RUN_LENGTH consecutive parts, joined. */
function listRuns(parts: string[]): string[] {
  const runs: string[] = [];
  for (let start = 0; start < parts.length; start++) {
    const maxEnd = Math.min(parts.length, start + MAX_RUN_LENGTH);
    for (let end = start + 1; end <= maxEnd; end++) runs.push(parts.slice(start, end).join(''));
  }
  return runs;
}

/** 김치찌개 gives 김찌, 들깨버섯탕 gives 탕 and 들깨탕, and 고등어무조림 gives 고등어조림. */
function listContractions(name: string): string[] {
  const dishType = findDishType(name);
  if (dishType === null) return [];
  const contractions = /^[국죽탕]$/.test(dishType) ? [dishType] : [];
  if (/^(?:찌개|볶음밥?|말이|냉면|불고기|김밥)$/.test(dishType)) contractions.push(name.charAt(0) + dishType.charAt(0));
  const ingredients = splitDishName(name.slice(0, -dishType.length));
  for (let keptCount = 1; keptCount < ingredients.length; keptCount++) {
    const mainIngredient = ingredients.slice(0, keptCount).join('');
    const omittedPart = ingredients.slice(keptCount).join('');
    if (mainIngredient.length > 1 && canOmitNamePart(mainIngredient, omittedPart))
      contractions.push(mainIngredient + dishType);
  }
  if (dishType === '초무침') contractions.push(`${ingredients.join('')}무침`);
  return contractions;
}

/**
 * Returns the short names of an item. None starts or ends inside a food word, so 연근조림 gives 연근 but not 근조.
 * baseName has no spaces; `words` are the space-separated words of the name, without its sizes.
 */
export function listAbbreviations(baseName: string, words: string[]): string[] {
  const abbreviations = [
    ...listRuns(words),
    ...[baseName, ...words].flatMap((name) => listRuns(splitDishName(name))).filter((run) => run.length > 1),
    ...listContractions(baseName),
    ...listImpliedNames(baseName),
    ...(DISTINCTIVE_INITIAL.exec(baseName) ?? []),
  ];
  return abbreviations.filter((abbreviation) => !STOP_WORDS.has(abbreviation) && !/^\d+종?$/.test(abbreviation));
}

/** Returns `names`, which are parts of baseName, and each of them with one word replaced by a synonym. */
export function addSynonyms(names: string[], baseName: string): string[] {
  const synonyms = SYNONYM_GROUPS.flatMap((group) => {
    const word = group.find((synonym) => baseName.includes(synonym));
    if (!word) return [];
    // 나물 can be extended to 나물무침 in 취나물, but not in 콩나물국.
    const replacements = baseName.endsWith(word) ? group : group.filter((synonym) => !synonym.startsWith(word));
    return names.flatMap((name) => replacements.map((synonym) => name.replace(word, synonym)));
  });
  return [...new Set([...names, ...synonyms])];
}
