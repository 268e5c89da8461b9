import { toComparisonKey } from '@chanjang/core';

const HANGUL = /\p{Script=Hangul}/u;

type NameParts = { familyName?: string; middleName?: string; givenName?: string };

function joinName({ familyName = '', middleName = '', givenName = '' }: NameParts): string {
  if (givenName.split(' ').includes(familyName)) return givenName;
  if (!HANGUL.test(familyName + givenName)) return [givenName, middleName, familyName].filter(Boolean).join(' ');
  // 한가람 already has the family name 한, but 한별 is a given name.
  const hasFamilyName = givenName.startsWith(familyName) && givenName.length > familyName.length + 1;
  return (hasFamilyName ? '' : familyName) + middleName + givenName;
}

/** Returns the name of a row, followed by its other names. Korean exports have the given name in the name column. */
export function listNames(names: string[], parts: NameParts): string[] {
  const { familyName = '', middleName = '', givenName } = parts;
  if (givenName === undefined) {
    return familyName ? [joinName({ ...parts, givenName: names[0] }), ...names.slice(1)] : names;
  }
  const westernOrderKey = toComparisonKey(givenName + middleName + familyName);
  return [joinName(parts), ...names.filter((name) => toComparisonKey(name) !== westernOrderKey)];
}

function toWordSequence(text: string): string {
  return ` ${text.replace(/[\s,]+/g, ' ')} `;
}

/** Omits a part that another contains, since exports have a formatted address beside its street and city. */
export function joinAddress(parts: string[]): string {
  const isRedundant = (part: string, index: number): boolean =>
    /\p{L}/u.test(part) &&
    parts.some((other, otherIndex) =>
      other === part ? otherIndex < index : toWordSequence(other).includes(toWordSequence(part)),
    );
  return parts.filter((part, index) => !isRedundant(part, index)).join(' ');
}
