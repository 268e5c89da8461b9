import type { Sale } from '../menu/schemas';
import { applyMutations, selectUnappliedMutations } from '../sync/applyPendingMutations';
import type { Mutation } from '../sync/mutation';
import type { SaleDetail, SaleList } from './schemas';

/** Returns the sales of all loaded pages as they will be once `mutations` are applied, latest endsAt first. */
export function applyPendingSaleListMutations(pages: SaleList[], mutations: Mutation[]): Sale[] {
  const salesById = new Map<string, Sale>();
  for (const page of pages.length > 0 ? pages : [{ sales: [], lastAppliedSequence: 0 }]) {
    const storedSaleIds = new Set(page.sales.map((sale) => sale.id));
    const unappliedMutations = selectUnappliedMutations(mutations, page.lastAppliedSequence);
    for (const menu of applyMutations({ menus: page.sales, orders: [] }, unappliedMutations).menus) {
      // A pending createSale adds its sale to every page. A page that has it from the server takes precedence.
      if (menu.kind === 'sale' && (storedSaleIds.has(menu.id) || !salesById.has(menu.id))) salesById.set(menu.id, menu);
    }
  }
  return [...salesById.values()].sort((first, second) => Date.parse(second.endsAt) - Date.parse(first.endsAt));
}

/** `detail` is null when the server does not have the sale. The result is null unless a mutation then creates it. */
export function applyPendingSaleMutations(
  saleId: string,
  detail: SaleDetail | null,
  mutations: Mutation[],
): SaleDetail | null {
  const lastAppliedSequence = detail?.lastAppliedSequence ?? 0;
  const unappliedMutations = selectUnappliedMutations(mutations, lastAppliedSequence);
  if (unappliedMutations.length === 0) return detail;

  const { menus, orders } = applyMutations(
    { menus: detail ? [detail] : [], orders: detail?.orders ?? [] },
    unappliedMutations,
  );
  const sale = menus.find((menu) => menu.id === saleId);
  if (sale?.kind !== 'sale') return null;
  return { ...sale, orders: orders.filter((order) => order.saleId === saleId), lastAppliedSequence };
}
