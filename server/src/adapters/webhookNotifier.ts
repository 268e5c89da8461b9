import axios, { type AxiosResponse } from 'axios';
import {
  ChatMigratedError,
  ChatRejectedError,
  NotifierRateLimitError,
  NotifierTimeoutError,
  SEND_TIMEOUT_MS,
  type Notifier,
} from '../modules/notifications/notifier';

const DEFAULT_RETRY_DELAY_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** Telegram returns 400 for an unknown chat and 403 for a removed bot. Its 401 and 404 mean a wrong bot token. */
const CHAT_REJECTION_STATUSES = [400, 403];

/** Telegram sends seconds in parameters.retry_after. A Retry-After header holds seconds or an HTTP date. */
function readRetryDelayMs(response: AxiosResponse): number {
  const retryAfter = String(response.data?.parameters?.retry_after ?? response.headers['retry-after']);
  const delayMs = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  if (Number.isNaN(delayMs)) return DEFAULT_RETRY_DELAY_MS;
  return Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, delayMs));
}

function toSendError(response: AxiosResponse): Error {
  if (response.status === 429) return new NotifierRateLimitError(readRetryDelayMs(response));
  const newChatId: unknown = response.data?.parameters?.migrate_to_chat_id;
  if (newChatId) return new ChatMigratedError(String(newChatId));
  const message = `NOTIFIER_URL returned status ${response.status}`;
  return CHAT_REJECTION_STATUSES.includes(response.status) ? new ChatRejectedError(message) : new Error(message);
}

/** Posts {chat_id, text} to webhookUrl, which contains a secret and must not be logged. */
export function createWebhookNotifier(webhookUrl: string, timeoutMs = SEND_TIMEOUT_MS): Notifier {
  const client = axios.create({ validateStatus: null, maxRedirects: 0, proxy: false });
  return {
    async send(chatId, text) {
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await client.post(webhookUrl, { chat_id: chatId, text }, { signal }).catch((error: Error) => {
        throw signal.aborted ? new NotifierTimeoutError(`NOTIFIER_URL did not respond within ${timeoutMs} ms`) : error;
      });
      if (response.status >= 300) throw toSendError(response);
    },
  };
}
