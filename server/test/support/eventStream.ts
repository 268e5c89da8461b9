import { EventSource } from 'eventsource';
import { expect, onTestFinished } from 'vitest';

/** Connects to GET /events. The result collects the received events until the test ends. */
export async function openEventStream(apiUrl, { token }) {
  const stream = { events: [], isOpen: false };
  const eventSource = new EventSource(`${apiUrl}/events`, {
    fetch: (url, init) => fetch(url, { ...init, headers: { ...init.headers, authorization: `Bearer ${token}` } }),
  });
  eventSource.addEventListener('change', (message) => {
    stream.isOpen = true;
    stream.events.push(...JSON.parse(message.data));
  });
  eventSource.addEventListener('error', () => {
    stream.isOpen = false;
    eventSource.close();
  });
  onTestFinished(() => eventSource.close());
  await expect.poll(() => stream.isOpen).toBe(true);
  return stream;
}
