import { z } from 'zod';

import { parseStoredValue } from '@/lib/storage/keyValueStorage';
import type { Device } from '@/lib/sync/types';

const NOTICE_KEY = 'session-notice';

const sessionNoticeSchema = z.object({
  reason: z.enum([
    'signed_out',
    'expired',
    'member_removed',
    'store_deleted',
    'account_deleted',
    // The device was signed out at the time, so it does not know the cause.
    'membership_ended',
    'storage_lost',
  ]),
  /** Null when it is unknown. */
  unsentCount: z.int().nullable(),
});

/** Why a session or its data ended. It is stored until the user signs in or dismisses it. */
export type SessionNotice = z.infer<typeof sessionNoticeSchema>;

export function keepsUnsentMutations(reason: SessionNotice['reason']): boolean {
  return reason === 'signed_out' || reason === 'expired';
}

export async function readNotice({ storage }: Device): Promise<SessionNotice | null> {
  return parseStoredValue(await storage.getItem(NOTICE_KEY), sessionNoticeSchema);
}

export function writeNotice({ storage }: Device, notice: SessionNotice | null): Promise<void> {
  return notice ? storage.multiSet([[NOTICE_KEY, JSON.stringify(notice)]]) : storage.multiRemove([NOTICE_KEY]);
}
