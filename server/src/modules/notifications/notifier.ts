/** `send` resolves on success and rejects on failure. */
export type Notifier = { send(chatId: string, text: string): Promise<void> };

/** The chat service asked for a delay. This postpones a message and does not count as a failed attempt. */
export class NotifierRateLimitError extends Error {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super(`the chat service is rate limited for ${retryAfterMs} ms`);
    this.name = 'NotifierRateLimitError';
    this.retryAfterMs = retryAfterMs;
  }
}
