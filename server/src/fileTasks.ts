import { DomainError } from '@chanjang/core';
import { parseCustomerFile, planCustomerImport } from './modules/customerImport/tasks';
import { planDepositImport } from './modules/depositImport/planImport';
import { parseBankFile } from './modules/depositImport/tasks';

/**
 * The functions that run in the file worker. Their input and result are copied between threads on the event loop, so
 * large data travels as JSON text, whose copy takes far less time than that of as many objects.
 */
const FILE_TASKS = { parseBankFile, parseCustomerFile, planCustomerImport, planDepositImport };

export type FileTaskName = keyof typeof FILE_TASKS;
type FileTaskInput<Name extends FileTaskName> = Parameters<(typeof FILE_TASKS)[Name]>[0];
export type FileTaskResult<Name extends FileTaskName> = Awaited<ReturnType<(typeof FILE_TASKS)[Name]>>;
export type FileTask<Name extends FileTaskName> = { name: Name; input: FileTaskInput<Name> };

/** A thrown DomainError would lose its class and fields between threads. */
export type FileTaskResponse<Name extends FileTaskName> =
  { result: FileTaskResult<Name> } | { error: Pick<DomainError, 'code' | 'details'> };

type FileTasks = { [Name in FileTaskName]: (input: FileTaskInput<Name>) => Promise<FileTaskResult<Name>> };

/** The entry point of the worker thread. */
export default async function runFileTask<Name extends FileTaskName>({
  name,
  input,
}: FileTask<Name>): Promise<FileTaskResponse<Name>> {
  const tasks: FileTasks = FILE_TASKS;
  try {
    return { result: await tasks[name](input) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { error: { code: error.code, details: error.details } };
  }
}
