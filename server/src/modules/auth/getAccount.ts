import type { Account } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { getStore, listMembers } from '../stores/queries';
import type { Session } from './sessions';

export async function getAccount({ database, config }: Dependencies, { user, member }: Session): Promise<Account> {
  const store = member ? await getStore(database, member.storeId) : null;
  const members = member ? await listMembers(database, member.storeId) : [];
  const memberNames = Object.fromEntries(members.map(({ userId, displayName }) => [userId, displayName]));
  return { user, member, store, memberNames, publicUrl: config.publicUrl };
}
