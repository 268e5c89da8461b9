import type { Member } from '@chanjang/core';
import type { Executor } from '../../database/connection';

export async function getLastAppliedSequence(executor: Executor, member: Member, deviceId: string): Promise<number> {
  const device = await executor
    .selectFrom('devices')
    .select('lastAppliedSequence')
    .where('storeId', '=', member.storeId)
    .where('userId', '=', member.userId)
    .where('id', '=', deviceId)
    .executeTakeFirst();
  return device?.lastAppliedSequence ?? 0;
}

export async function recordAppliedSequence(
  executor: Executor,
  member: Member,
  deviceId: string,
  sequence: number,
): Promise<void> {
  await executor
    .insertInto('devices')
    .values({ storeId: member.storeId, userId: member.userId, id: deviceId, lastAppliedSequence: sequence })
    .onConflict((conflict) =>
      conflict
        .columns(['storeId', 'userId', 'id'])
        .doUpdateSet({ lastAppliedSequence: sequence })
        .where('devices.lastAppliedSequence', '<', sequence),
    )
    .execute();
}
