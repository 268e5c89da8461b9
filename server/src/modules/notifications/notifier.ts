/** `send` resolves on success. It rejects with one of the errors below, or with any other for a service failure. */
export type Notifier = { send(chatId: string, text: string): Promise<void> };

/** The longest time that `send` may take. */
export const SEND_TIMEOUT_MS = 30_000;

/** The chat service requires a delay. This postpones a message and does not count as a failed attempt. */
export class NotifierRateLimitError extends Error {
  override readonly name = 'NotifierRateLimitError';
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super(`the chat service is rate limited for ${retryAfterMs} ms`);
    this.retryAfterMs = retryAfterMs;
  }
}

/** The chat service did not respond, so the message may or may not have been delivered. */
export class NotifierTimeoutError extends Error {
  override readonly name = 'NotifierTimeoutError';
}

/** The chat does not exist, or the bot may not post in it. */
export class ChatRejectedError extends Error {
  override readonly name = 'ChatRejectedError';
}

/** The id of the chat has changed, as it does when a Telegram group becomes a supergroup. */
export class ChatMigratedError extends Error {
  override readonly name = 'ChatMigratedError';
  readonly newChatId: string;

  constructor(newChatId: string) {
    super('the chat has a new id');
    this.newChatId = newChatId;
  }
}

/** Returns the id of the chat that received `text`, which differs from chatId if the chat has migrated. */
export async function sendToChat(notifier: Notifier, chatId: string, text: string): Promise<string> {
  try {
    await notifier.send(chatId, text);
    return chatId;
  } catch (error) {
    if (!(error instanceof ChatMigratedError)) throw error;
    await notifier.send(error.newChatId, text);
    return error.newChatId;
  }
}
