import { calculatePaymentBalance, toBusinessDate, type Order } from '@chanjang/core';
import { parseAlerts } from '@chanjang/server/src/modules/depositImport/parseAlerts';
import { serializeRecords } from '@chanjang/server/src/modules/depositImport/planImport';
import { saveRecords } from '@chanjang/server/src/modules/depositImport/saveRecords';
import { listOrdersOnDate } from '@chanjang/server/src/modules/orders/queries';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { buildAlert } from './buildAlert';

const DEPOSIT_COUNT = 24;
const RELATIVE_NAMES = ['남궁철수', '선우영호', '제갈상훈'];
const FINGERPRINT_KEY = 'seed';

/** Of every eight transfers, one comes from a relative and one is short. */
function buildTransfer(order: Order, index: number): { payerName: string; amount: number } {
  const relativeName = index % 8 === 0 ? RELATIVE_NAMES[index / 8] : undefined;
  const shortfall = index % 8 === 4 ? 500 : 0;
  return {
    payerName: relativeName ?? order.customerName ?? '',
    amount: calculatePaymentBalance(order).amountOutstanding - shortfall,
  };
}

/** Adds unmatched deposits for some of today's unpaid orders, and one of interest. */
export async function seedDeposits(context: MutationContext): Promise<void> {
  const depositedAt = context.now.toISOString();
  const orders = await listOrdersOnDate(context.transaction, context.store.id, { date: toBusinessDate(depositedAt) });
  const transfers = orders
    .filter((order) => order.customerName && calculatePaymentBalance(order).amountOutstanding > 0)
    .slice(0, DEPOSIT_COUNT)
    .map(buildTransfer);
  const alerts = [...transfers, { payerName: '예금이자', amount: 312 }].map((transfer) =>
    buildAlert({ ...transfer, depositedAt }),
  );
  const parsed = parseAlerts(alerts.join('\n'), depositedAt, FINGERPRINT_KEY);
  await saveRecords(context, { ...serializeRecords(parsed, 'alerts'), fingerprintKeyId: FINGERPRINT_KEY });
}
