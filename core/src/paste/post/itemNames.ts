import { LIMITS } from '../../validation/limits';
import { findDishType, isDishType, isFoodName } from '../vocabulary/food';
import { FEE_OR_OFFER_LABEL, GROUP_HEADING, ITEM_LABEL, NON_ITEM_NAME, SENTENCE, SIZE_ONLY } from '../vocabulary/post';

/** Emoji, bullets and every other character that is not used in names. */
const DECORATION = /[^가-힣a-zA-Z\dÀ-ɏ一-鿿()&+,./·'%:~\- ]|\.{2,}|·{2,}|-{2,}/g;
const EDGE_PUNCTUATION = /^[ &+,./·':~)-]+|[ &+,./·':~(-]+$/g;
const PRICE_INTRODUCTION = / (?:각각?|모두|전부|[1한] ?[팩개통봉]에|한 ?[팩통봉]|1팩|[개팩]당|단돈|each|for|at)$/i;
const NAME_INTRODUCTION =
  /^(?:.* )?(?:오늘은|내일은|오늘의? ?(?:반찬|메뉴)(?! 세트| \d)|반찬은|메뉴는|메인은|국은|그리고) |^and /;
const DESCRIPTION_SEPARATOR = / - | ?: /;
/** A list separator outside parentheses. */
const LIST_SEPARATOR = /[,/·](?![^()]*\))/;
/** Text before a price that is longer than this is prose, of which only the end can be a name. */
const MAX_LABEL_LENGTH = 400;

function trimPunctuation(text: string): string {
  const name = text
    .replace(/\([ ,/]*\)/g, ' ')
    .replace(/ +/g, ' ')
    .replace(EDGE_PUNCTUATION, '');
  if (name.includes('(') === name.includes(')')) return name;
  return name.replace(/ ?[()]/g, ' ').trim();
}

/** Removes decoration and labels such as "NEW" or "품절". */
export function cleanLabel(text: string): string {
  const label = text.slice(-MAX_LABEL_LENGTH).replace(ITEM_LABEL, '$1').replace(/\|/g, '/').replace(DECORATION, ' ');
  return trimPunctuation(trimPunctuation(label).replace(PRICE_INTRODUCTION, ''));
}

export function hasFoodWord(label: string): boolean {
  return label
    .toLowerCase()
    .split(/[^가-힣a-z]+/)
    .some(isFoodName);
}

export function endsWithFoodWord(label: string): boolean {
  return hasFoodWord(
    label
      .replace(/ ?\([^()]*\)$/, '')
      .split(' ')
      .at(-1) ?? '',
  );
}

export function isNonItemLabel(label: string): boolean {
  return FEE_OR_OFFER_LABEL.test(label) || (NON_ITEM_NAME.test(label) && !endsWithFoodWord(label));
}

/** Takes the name out of "국: 미역국", "잡채 - 당면 듬뿍" or "새로 담갔어요 오늘은 파김치가". */
function removeProse(label: string): string {
  const parts = label.split(DESCRIPTION_SEPARATOR).filter((part) => !GROUP_HEADING.test(part));
  const [firstPart = label, secondPart = ''] = parts;
  const part = SIZE_ONLY.test(secondPart) ? `${firstPart} ${secondPart}` : (parts.find(hasFoodWord) ?? firstPart);
  const name = trimPunctuation(part.split(SENTENCE).at(-1) ?? '').replace(NAME_INTRODUCTION, '');
  // Outside a sentence, a final 이 is part of the name, as in 오이탕탕이.
  const stem = name.replace(name === label ? /[은는가도]$/ : /[은는이가도]$/, '');
  return endsWithFoodWord(stem) && !isFoodName(name) ? stem : name;
}

/** "콩나물무침 시금치나물 무생채" is a list, but "소고기 미역국" and "제육볶음 도시락" are single names. */
function splitAtSpaces(name: string): string[] {
  const words = name.split(' ');
  const isList = words.every((word) => isFoodName(word) && !isDishType(word)) && words.filter(findDishType).length > 1;
  return isList ? words : [name];
}

/** Returns the item names in a label from cleanLabel. */
export function listItemNames(label: string): string[] {
  const text = removeProse(label);
  if (isNonItemLabel(text)) return [];
  return text
    .split(LIST_SEPARATOR)
    .map(trimPunctuation)
    .flatMap(splitAtSpaces)
    .filter((name) => /[가-힣a-z一-鿿]/i.test(name) && name.length <= LIMITS.nameLength);
}

/** Names another size of a dish: "잡채 소" and "대" give "잡채 대"; "잡채(소)" gives "잡채(대)". */
export function replaceSize(name: string, size: string): string {
  const [lastWord = ''] = /\([^()]*\)$|[^ ()]+$/.exec(name) ?? [];
  if (!SIZE_ONLY.test(lastWord)) return `${name} ${size}`;
  const bareSize = size.replace(/[()]/g, '');
  return name.slice(0, -lastWord.length) + (lastWord.startsWith('(') ? `(${bareSize})` : bareSize);
}
