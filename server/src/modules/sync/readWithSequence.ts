import type { FastifyRequest } from 'fastify';
import type { Executor } from '../../database/connection';
import { readSnapshot } from '../../database/readSnapshot';
import { getMember } from '../../plugins/authentication';
import { getLastAppliedSequence } from './devices';
import { readSyncHeaders } from './syncHeaders';

/**
 * Adds the requesting device's lastAppliedSequence to the result of `read`. Both come from one database snapshot,
 * so the device knows exactly which of its mutations the data includes.
 */
export function readWithSequence<Data extends object>(
  request: FastifyRequest,
  read: (executor: Executor, storeId: string) => Promise<Data>,
): Promise<Data & { lastAppliedSequence: number }> {
  const member = getMember(request);
  const { deviceId } = readSyncHeaders(request);
  return readSnapshot(request.server.dependencies.database, async (executor) => ({
    ...(await read(executor, member.storeId)),
    lastAppliedSequence: deviceId ? await getLastAppliedSequence(executor, member, deviceId) : 0,
  }));
}
