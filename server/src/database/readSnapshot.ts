import type { Database, Executor } from './connection';

/** Runs `read` so that all its queries see the same committed state. */
export function readSnapshot<Result>(
  database: Database,
  read: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
