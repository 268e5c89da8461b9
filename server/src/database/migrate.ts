import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { ACCOUNTS_SQL } from './migrations/001Accounts';
import { MENUS_SQL } from './migrations/002Menus';
import { ORDERS_SQL } from './migrations/003Orders';
import { SYNC_SQL } from './migrations/004Sync';
import { DAILY_TOTALS_SQL } from './migrations/005DailyTotals';
import { REVISIONS_SQL } from './migrations/006Revisions';
import { PRICES_SQL } from './migrations/007Prices';
import { IDEMPOTENCY_COUNTS_SQL } from './migrations/008IdempotencyCounts';
import { SIGN_IN_CLIENTS_SQL } from './migrations/009SignInClients';
import { PENDING_NOTIFICATIONS_SQL } from './migrations/010PendingNotifications';
import { CONFLICTS_SQL } from './migrations/011Conflicts';
import { CUSTOMER_IMPORTS_SQL } from './migrations/012CustomerImports';
import { OTHER_PHONES_SQL } from './migrations/013OtherPhones';
import { REVOKED_SESSIONS_SQL } from './migrations/014RevokedSessions';
import { ORDER_REGIONS_SQL } from './migrations/015OrderRegions';
import { LINK_LIMITS_SQL } from './migrations/016LinkLimits';
import { MENU_ITEM_STATE_SQL } from './migrations/017MenuItemState';
import { CORRECTIONS_SQL } from './migrations/018Corrections';
import { ORDER_DETAILS_SQL } from './migrations/019OrderDetails';
import { DISHES_SQL } from './migrations/020Dishes';
import { ORDER_PAGE_SQL } from './migrations/021OrderPage';
import { TAX_SQL } from './migrations/022Tax';
import { DEPOSITS_SQL } from './migrations/023Deposits';
import { SKIPPED_MESSAGES_SQL } from './migrations/024SkippedMessages';
import { STANDING_ORDERS_SQL } from './migrations/025StandingOrders';
import { DISH_NAMES_SQL } from './migrations/026DishNames';
import { COUNTER_NOTIFICATIONS_SQL } from './migrations/027CounterNotifications';
import { STANDING_CASH_RECEIPTS_SQL } from './migrations/028StandingCashReceipts';

function toMigration(statements: string): Migration {
  return {
    async up(executor) {
      await sql.raw(statements).execute(executor);
    },
  };
}

/** Applied in name order. A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': toMigration(ACCOUNTS_SQL),
  '002_menus': toMigration(MENUS_SQL),
  '003_orders': toMigration(ORDERS_SQL),
  '004_sync': toMigration(SYNC_SQL),
  '005_daily_totals': toMigration(DAILY_TOTALS_SQL),
  '006_revisions': toMigration(REVISIONS_SQL),
  '007_prices': toMigration(PRICES_SQL),
  '008_idempotency_counts': toMigration(IDEMPOTENCY_COUNTS_SQL),
  '009_sign_in_clients': toMigration(SIGN_IN_CLIENTS_SQL),
  '010_pending_notifications': toMigration(PENDING_NOTIFICATIONS_SQL),
  '011_conflicts': toMigration(CONFLICTS_SQL),
  '012_customer_imports': toMigration(CUSTOMER_IMPORTS_SQL),
  '013_other_phones': toMigration(OTHER_PHONES_SQL),
  '014_revoked_sessions': toMigration(REVOKED_SESSIONS_SQL),
  '015_order_regions': toMigration(ORDER_REGIONS_SQL),
  '016_link_limits': toMigration(LINK_LIMITS_SQL),
  '017_menu_item_state': toMigration(MENU_ITEM_STATE_SQL),
  '018_corrections': toMigration(CORRECTIONS_SQL),
  '019_order_details': toMigration(ORDER_DETAILS_SQL),
  '020_dishes': toMigration(DISHES_SQL),
  '021_order_page': toMigration(ORDER_PAGE_SQL),
  '022_tax': toMigration(TAX_SQL),
  '023_deposits': toMigration(DEPOSITS_SQL),
  '024_skipped_messages': toMigration(SKIPPED_MESSAGES_SQL),
  '025_standing_orders': toMigration(STANDING_ORDERS_SQL),
  '026_dish_names': toMigration(DISH_NAMES_SQL),
  '027_counter_notifications': toMigration(COUNTER_NOTIFICATIONS_SQL),
  '028_standing_cash_receipts': toMigration(STANDING_CASH_RECEIPTS_SQL),
};

/** Safe to run from several processes at once: the migrator takes an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  // A failure rejects, so the log of the job queue's migrations adds nothing.
  await runMigrations({ pgPool: database.pool, logger: new Logger(() => () => undefined) });
}
