import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

const buildError = (code, description, parameters?) => ({ ok: false, error_code: code, description, parameters });

/** Response bodies in the format of Telegram's Bot API. The HTTP status of an error equals its error_code. */
export const RESPONSES = {
  sent: { ok: true, result: {} },
  tooLong: buildError(400, 'Bad Request: message is too long'),
  chatNotFound: buildError(400, 'Bad Request: chat not found'),
  botRemoved: buildError(403, 'Forbidden: bot was kicked from the group chat'),
  wrongToken: buildError(401, 'Unauthorized'),
  outage: buildError(502, 'Bad Gateway'),
  migratedTo: (chatId) =>
    buildError(400, 'Bad Request: group chat was upgraded to a supergroup chat', { migrate_to_chat_id: chatId }),
  retryAfter: (seconds) => buildError(429, `Too Many Requests: retry after ${seconds}`, { retry_after: seconds }),
};

/** Serves sendMessage on loopback. A test replaces `respond`, which maps a request body to one of RESPONSES. */
export async function startTelegramStandIn() {
  const telegram = { url: '', requests: [], messages: [], respond: (_message) => RESPONSES.sent };
  const server = createServer(async (request, response) => {
    const message = await json(request);
    telegram.requests.push(message);
    const body = message.text.length > 4096 ? RESPONSES.tooLong : await telegram.respond(message);
    if (body.ok) telegram.messages.push(message);
    response.writeHead(body.error_code ?? 200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  telegram.url = `http://127.0.0.1:${server.address().port}/bot123:secret/sendMessage`;
  return telegram;
}
