import type { Mutation, Conflict } from '@chanjang/core';

import { mapBlockingMutations } from '@/lib/sync/rejections';
import type { MutationLists, RejectedMutation } from '@/store/mutationQueueStore';

export type ChangeRow = { key: string } & (
  | { kind: 'attentionTitle' | 'pendingTitle'; count: number }
  | { kind: 'conflict'; conflict: Conflict }
  | { kind: 'rejection'; rejection: RejectedMutation; blocker: RejectedMutation | undefined }
  | { kind: 'pending'; mutation: Mutation }
);

function buildSection(kind: 'attentionTitle' | 'pendingTitle', rows: ChangeRow[]): ChangeRow[] {
  return rows.length > 0 ? [{ key: kind, kind, count: rows.length }, ...rows] : [];
}

export function listChangeRows({ rejected, conflicts, pending }: MutationLists): ChangeRow[] {
  const blockersById = mapBlockingMutations(rejected);
  const rejectionRows = rejected.map((rejection): ChangeRow => {
    const { id } = rejection.mutation;
    const blocker = rejected.find(({ mutation }) => mutation === blockersById.get(id));
    return { key: id, kind: 'rejection', rejection, blocker };
  });
  const conflictRows = conflicts.map((conflict): ChangeRow => ({ key: conflict.id, kind: 'conflict', conflict }));
  const pendingRows = pending.map((mutation): ChangeRow => ({ key: mutation.id, kind: 'pending', mutation }));

  return [
    ...buildSection('attentionTitle', [...rejectionRows, ...conflictRows]),
    ...buildSection('pendingTitle', pendingRows),
  ];
}
