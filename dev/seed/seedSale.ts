import { addCalendarDays, calculateSalePrice, toBusinessDate, toTimestamp } from '@chanjang/core';
import { listSalesOnDate } from '@chanjang/server/src/modules/menus/scheduleQueries';
import { createSale } from '@chanjang/server/src/modules/sales/createSale';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';

const DISCOUNT_PERCENT = 20;

const SALE_ITEMS = [
  { name: '포기김치 2kg', description: '해남 배추, 국내산 고춧가루 · 새우젓 함유', price: 24_000, closingQty: 20 },
  { name: '총각김치 1kg', description: '알맞게 익혀서 보내 드려요', price: 13_000, closingQty: 15 },
  { name: '한우 사골곰탕 1L', description: '2~3인분 · 냉동 포장', price: 12_000, closingQty: 8 },
];

/** Seeds a sale that runs from today until the day after tomorrow, unless today already has a sale. */
export async function seedSale(context: MutationContext): Promise<void> {
  const { transaction, store, now } = context;
  const today = toBusinessDate(now);
  if ((await listSalesOnDate(transaction, store.id, today, [])).length > 0) return;

  await createSale(context, {
    title: '김치·곰탕 특가',
    status: 'open',
    startsAt: toTimestamp(today, '00:00'),
    endsAt: toTimestamp(addCalendarDays(today, 2), '20:00'),
    notice: '준비한 수량이 다 나가면 일찍 마감해요.',
    items: SALE_ITEMS.map((item) => ({ ...item, salePrice: calculateSalePrice(item.price, DISCOUNT_PERCENT) })),
  });
}
