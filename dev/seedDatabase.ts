import { addCalendarDays, deriveMenuDayId, toBusinessDate, toTimestamp, type MenuDay } from '@chanjang/core';
import type { Database } from '@chanjang/server/src/database/connection';
import { findMenuDay, getMenuDay } from '@chanjang/server/src/modules/menus/queries';
import { seedCatalog } from './seed/seedCatalog';
import { seedDay, type DayKind } from './seed/seedDay';
import { seedDeposits } from './seed/seedDeposits';
import { runSeedMutation } from './seed/seedMutation';
import { seedSale } from './seed/seedSale';
import { seedShop } from './seed/seedShop';
import { seedStandingOrders } from './seed/seedStandingOrders';

const HISTORY_DAY_COUNT = 14;

function getDayKind(date: string, today: string): DayKind {
  if (date < today) return 'past';
  return date === today ? 'today' : 'tomorrow';
}

/** Adds whatever is missing of the sample shop, its last two weeks, today and tomorrow. Returns today's menu. */
export async function seedDatabase(database: Database, now: Date): Promise<MenuDay> {
  const today = toBusinessDate(now);
  const firstDate = addCalendarDays(today, -HISTORY_DAY_COUNT);
  const createdAt = new Date(toTimestamp(firstDate, '08:00'));
  const owner = await seedShop(database, createdAt);
  await runSeedMutation(database, owner, createdAt, seedStandingOrders);

  for (let date = firstDate; date <= addCalendarDays(today, 1); date = addCalendarDays(date, 1)) {
    if (await findMenuDay(database, owner.storeId, deriveMenuDayId(owner.storeId, date))) continue;
    const kind = getDayKind(date, today);
    const lastOrderTime = kind === 'past' ? new Date(toTimestamp(date, '13:00')) : now;
    await runSeedMutation(database, owner, lastOrderTime, (context) => seedDay(context, date, kind));
    if (kind === 'today') await runSeedMutation(database, owner, now, seedDeposits);
  }
  await runSeedMutation(database, owner, now, seedSale);
  await runSeedMutation(database, owner, now, seedCatalog);
  return getMenuDay(database, owner.storeId, deriveMenuDayId(owner.storeId, today));
}
