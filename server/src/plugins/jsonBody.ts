import type { App } from '../app';

/** Many clients send Content-Type: application/json with every request, also with a DELETE that has no body. */
export function acceptEmptyJsonBody(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}
