import { LIMITS } from '../../validation/limits';
import { findDishType, isDishType, isFoodName } from '../vocabulary/food';
import {
  DESCRIPTION,
  DISTRICT_LABEL,
  GROUP_HEADING,
  ITEM_LABEL,
  NON_ITEM_NAME,
  SENTENCE,
  SIZE_ONLY,
} from '../vocabulary/post';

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

export function isGroupHeading(label: string): boolean {
  return GROUP_HEADING.test(label);
}

export function isNonItemLabel(label: string): boolean {
  return DISTRICT_LABEL.test(label) || (NON_ITEM_NAME.test(label) && !endsWithFoodWord(label));
}

/** Takes the name out of "국: 미역국", "잡채 - 당면 듬뿍" or "새로 담갔어요 오늘은 파김치가". */
function removeProse(label: string): string {
  const parts = label.split(DESCRIPTION_SEPARATOR).filter((part) => !isGroupHeading(part));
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

/** Returns undefined for text that only gives a size or a count, such as "(20팩)". */
export function toDescription(label: string): string | undefined {
  const text = trimPunctuation(label.replace(/^\(([^()]*)\)$/, '$1'));
  return /[가-힣a-z]{2}/i.test(text) && !/^\d+ ?[가-힣]{1,2}$|^(?:입니다|이에요|이요)$/.test(text) ? text : undefined;
}

/** Splits "멸치볶음(땅콩 포함)" or "잡채 - 당면 듬뿍" into the label of the name and the description. */
export function splitDescription(label: string): { name: string; description?: string } {
  const [note = '', noteText = ''] = / ?\(([^()]*)\)$/.exec(label) ?? [];
  if (DESCRIPTION.test(noteText)) return { name: label.slice(0, -note.length), description: noteText };
  const [name = '', comment = ''] = label.split(DESCRIPTION_SEPARATOR);
  const isComment = endsWithFoodWord(name) && !isGroupHeading(name) && !SIZE_ONLY.test(comment);
  return { name: label, description: isComment ? toDescription(comment) : undefined };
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
