type PendingCall<Input, Output> = { input: Input; resolve: (output: Output) => void; reject: (error: unknown) => void };

/** Returns one result for each input, in input order. An Error rejects only the call at its index. */
type ProcessBatch<Input, Output> = (key: string, inputs: Input[]) => Promise<(Output | Error)[]>;

/**
 * Returns a function whose calls run one batch at a time for each key. A call on an idle key starts at once; calls that
 * arrive while a batch runs form the next batch. A batch therefore never starts before one of its calls was made.
 */
export function batchByKey<Input, Output>(
  processBatch: ProcessBatch<Input, Output>,
  maxBatchSize: number,
): (key: string, input: Input) => Promise<Output> {
  const queuesByKey = new Map<string, PendingCall<Input, Output>[]>();

  async function settleBatch(key: string, calls: PendingCall<Input, Output>[]): Promise<void> {
    const inputs = calls.map((call) => call.input);
    const results = await processBatch(key, inputs).catch((error: Error) => calls.map(() => error));
    results.forEach((result, index) => {
      if (result instanceof Error) calls[index]?.reject(result);
      else calls[index]?.resolve(result);
    });
  }

  async function drainQueue(key: string, queue: PendingCall<Input, Output>[]): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await settleBatch(key, queue.splice(0, maxBatchSize));
    queuesByKey.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const queue = queuesByKey.get(key);
      if (queue) queue.push({ input, resolve, reject });
      else void drainQueue(key, [{ input, resolve, reject }]);
    });
}
