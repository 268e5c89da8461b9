import { DomainError, LIMITS, normalizeUnicode, toComparisonKey, type Member } from '@chanjang/core';

/** Equal for names that look the same, whatever their spaces, letter case, width or invisible characters. */
function toNameKey(displayName: string): string {
  return toComparisonKey(normalizeUnicode(displayName, 'NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, ''));
}

function isNameTaken(displayName: string, otherMembers: Member[]): boolean {
  return otherMembers.some((member) => toNameKey(member.displayName) === toNameKey(displayName));
}

/** Histories show an author's current name, so no two members of a store share one, removed members included. */
export function assertNameAvailable(displayName: string, otherMembers: Member[]): void {
  if (isNameTaken(displayName, otherMembers)) throw new DomainError('display_name_taken');
}

/** Returns displayName or, if it is taken, the first available of "<displayName> 2", "<displayName> 3" and so on. */
export function findAvailableName(displayName: string, otherMembers: Member[]): string {
  let candidate = displayName;
  for (let number = 2; isNameTaken(candidate, otherMembers); number += 1) {
    const suffix = ` ${number}`;
    candidate = displayName.slice(0, LIMITS.nameLength - suffix.length) + suffix;
  }
  return candidate;
}
