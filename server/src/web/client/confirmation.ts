import { enableBankAccountCopy } from './copyBankAccount';
import { rememberOrder } from './rememberedOrders';

const REFRESH_INTERVAL_MS = 10_000;

/** Resolves to null if the request fails. The next refresh tries again. */
async function fetchConfirmation(path: string): Promise<HTMLElement | null> {
  try {
    const html = await (await fetch(path)).text();
    return new DOMParser().parseFromString(html, 'text/html').getElementById('confirmation');
  } catch {
    return null;
  }
}

/** Replaces the content whenever the server's differs, until the order is final and settled. */
export function enhanceConfirmation(initialContent: HTMLElement): void {
  let content = initialContent;
  let contentHtml = content.outerHTML;
  let latestRequestId = 0;

  function enhanceContent(): void {
    rememberOrder(JSON.parse(content.dataset.order ?? ''));
    enableBankAccountCopy();
  }

  async function refreshContent(): Promise<void> {
    const { refreshPath } = content.dataset;
    if (!refreshPath || document.hidden) return;
    const requestId = ++latestRequestId;
    const newContent = await fetchConfirmation(refreshPath);
    if (!newContent || requestId !== latestRequestId || newContent.outerHTML === contentHtml) return;

    contentHtml = newContent.outerHTML;
    content.replaceWith(newContent);
    content = newContent;
    enhanceContent();
  }

  enhanceContent();
  setInterval(refreshContent, REFRESH_INTERVAL_MS);
  // A customer who returns from the bank's app sees the current state at once.
  document.addEventListener('visibilitychange', refreshContent);
}
