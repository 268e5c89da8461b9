import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createWebhookNotifier } from '../../src/adapters/webhookNotifier';

async function startWebhook(respond, timeoutMs?) {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await json(request));
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const notifier = createWebhookNotifier(`http://127.0.0.1:${server.address().port}/secret`, timeoutMs);
  return { bodies, sendMessage: () => notifier.send('1001', '새 주문') };
}

it('posts chat_id and text as JSON', async () => {
  const { bodies, sendMessage } = await startWebhook((response) => response.writeHead(204).end());

  await sendMessage();

  expect(bodies).toEqual([{ chat_id: '1001', text: '새 주문' }]);
});

it('rejects with the status, and without the URL, when the service fails', async () => {
  const { sendMessage } = await startWebhook((response) => response.writeHead(500).end());

  await expect(sendMessage()).rejects.toThrow(/^NOTIFIER_URL returned status 500$/);
});

it('rejects when the service does not respond', async () => {
  const { sendMessage } = await startWebhook(() => {}, 200);

  await expect(sendMessage()).rejects.toThrow('NOTIFIER_URL did not respond within 200 ms');
});

it.each([
  [{}, '{"parameters":{"retry_after":7}}', 7000],
  [{ 'retry-after': '12' }, '', 12_000],
  [{ 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }, '', 3_600_000],
  [{}, 'Too many requests', 30_000],
])('reads the retry delay of a 429 with headers %j and body %j', async (headers, body, retryAfterMs) => {
  const { sendMessage } = await startWebhook((response) => response.writeHead(429, headers).end(body));

  await expect(sendMessage()).rejects.toMatchObject({ name: 'NotifierRateLimitError', retryAfterMs });
});
