import type { Account } from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import { listMembers } from '../members/queries';
import { countAlerts } from '../notifications/queries';
import { getStore, isStoreInUse } from '../stores/queries';
import type { Session } from '../auth/sessions';

export async function getAccount(
  { database, config, notifier }: Dependencies,
  { user, member }: Session,
): Promise<Account> {
  const account = { user, member, publicUrl: config.publicUrl, hasNotifier: notifier !== null };
  if (!member)
    return { ...account, store: null, memberNames: {}, notificationAlertCount: 0, isStoreDiscardable: false };

  const isOwner = member.role === 'owner';
  const store = await getStore(database, member.storeId);
  const members = await listMembers(database, member.storeId);
  return {
    ...account,
    store: isOwner ? store : { ...store, notifyChatId: null },
    memberNames: Object.fromEntries(members.map(({ userId, displayName }) => [userId, displayName])),
    notificationAlertCount: isOwner ? await countAlerts(database, member.storeId) : 0,
    isStoreDiscardable: isOwner && !(await isStoreInUse(database, member.storeId)),
  };
}
