import type { Database } from '../../database/connection';
import { notifyChanges } from '../events/notifyChanges';
import { deleteSession } from './queries';
import type { Session } from './sessions';

export async function signOut(database: Database, { tokenHash, member }: Session): Promise<void> {
  await deleteSession(database, tokenHash);
  // A 'store' event closes the event streams whose session has ended.
  if (member) await notifyChanges(database, member.storeId, [{ topic: 'store' }]);
}
