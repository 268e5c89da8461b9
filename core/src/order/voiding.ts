import { toBusinessDate } from '../date/businessDate';
import type { Member } from '../store/schemas';
import type { Authorship, VoidFields } from './schemas';

export const NOT_VOIDED: VoidFields = { voidedAt: null, voidedBy: null };

export function toVoidFields({ by, at }: Authorship): VoidFields {
  return { voidedAt: at, voidedBy: by };
}

export function omitVoided<Entry extends VoidFields>(entries: Entry[]): Entry[] {
  return entries.filter(({ voidedAt }) => voidedAt === null);
}

/** The owner can void any entry. Staff can void their own, on the day of the entry. */
export function canVoidEntry(member: Pick<Member, 'userId' | 'role'>, entry: Authorship, voidedAt: string): boolean {
  if (member.role === 'owner') return true;
  return entry.by === member.userId && toBusinessDate(entry.at) === toBusinessDate(voidedAt);
}
