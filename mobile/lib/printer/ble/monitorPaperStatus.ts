import pTimeout from 'p-timeout';
import type { Characteristic } from 'react-native-ble-plx';

import type { PrinterConnection } from '@/lib/services/printerTransport';
import { waitInForeground } from './waitInForeground';

const STATUS_TIMEOUT_MS = 500;

/** DLE EOT 4 */
const REQUEST_PAPER_STATUS = Uint8Array.of(0x10, 0x04, 0x04);
/** A status byte has the form 0xx1xx10. */
const STATUS_FIXED_BITS = { mask: 0x93, value: 0x12 };
const PAPER_OUT_BITS = 0x60;

type PaperStatusMonitor = Pick<PrinterConnection, 'isPaperOut'> & { unsubscribe: () => void };

/** Returns null for other notifications, such as flow control. */
function parseStatusByte(base64: string): number | null {
  const bytes = atob(base64);
  const firstByte = bytes.charCodeAt(0);
  return bytes.length === 1 && (firstByte & STATUS_FIXED_BITS.mask) === STATUS_FIXED_BITS.value ? firstByte : null;
}

export function monitorPaperStatus(
  characteristics: Characteristic[],
  writeBytes: PrinterConnection['writeBytes'],
): PaperStatusMonitor {
  let hasRequested = false;
  let hasReplied = false;
  let resolveReply: ((statusByte: number) => void) | undefined;

  const subscriptions = characteristics.map((characteristic) =>
    characteristic.monitor((_error, notification) => {
      const statusByte = parseStatusByte(notification?.value ?? '');
      if (statusByte === null) return;
      hasReplied = true;
      resolveReply?.(statusByte);
    }),
  );

  /** Resolves to undefined without a reply. */
  async function requestStatusByte(): Promise<number | undefined> {
    const reply = new Promise<number>((resolve) => {
      resolveReply = resolve;
    });
    hasRequested = true;
    await writeBytes(REQUEST_PAPER_STATUS);
    // Only a reply can end the wait in the background, so there it needs a printer that is known to reply.
    if (hasReplied) return pTimeout(reply, { milliseconds: STATUS_TIMEOUT_MS, message: false });
    return Promise.race([reply, waitInForeground(STATUS_TIMEOUT_MS).then(() => undefined)]);
  }

  async function isPaperOut(): Promise<boolean> {
    const isStatusSupported = subscriptions.length > 0 && (hasReplied || !hasRequested);
    const statusByte = isStatusSupported ? await requestStatusByte() : undefined;
    return statusByte !== undefined && (statusByte & PAPER_OUT_BITS) === PAPER_OUT_BITS;
  }

  return { isPaperOut, unsubscribe: () => subscriptions.forEach((subscription) => subscription.remove()) };
}
