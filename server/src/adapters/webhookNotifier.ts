import axios, { type AxiosResponse } from 'axios';
import { NotifierRateLimitError, type Notifier } from '../modules/notifications/notifier';

const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_RETRY_DELAY_MS = 30_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 3_600_000;

/** Telegram sends seconds in parameters.retry_after. A Retry-After header holds seconds or an HTTP date. */
function readRetryDelayMs(response: AxiosResponse): number {
  const retryAfter = String(response.data?.parameters?.retry_after ?? response.headers['retry-after']);
  const delayMs = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  if (Number.isNaN(delayMs)) return DEFAULT_RETRY_DELAY_MS;
  return Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, delayMs));
}

/** Posts {chat_id, text} to webhookUrl, which contains a secret and must not be logged. */
export function createWebhookNotifier(webhookUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Notifier {
  const client = axios.create({ validateStatus: null, maxRedirects: 0, proxy: false });
  return {
    async send(chatId, text) {
      const response = await client.post(
        webhookUrl,
        { chat_id: chatId, text },
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      if (response.status === 429) throw new NotifierRateLimitError(readRetryDelayMs(response));
      if (response.status >= 300) throw new Error(`NOTIFIER_URL returned status ${response.status}`);
    },
  };
}
