import {
  copySourceSchema,
  type Menu,
  type MenuChanges,
  type MenuDay,
  type MenuItem,
  type MenuStatus,
  type MutationInput,
  type WithItemIds,
} from '@chanjang/core';

/** `changes` must hold only what the user changed, so that a late offline write overwrites nothing else. */
export function buildMenuMutation(menu: Menu, changes: WithItemIds<MenuChanges>): MutationInput {
  const body = { ...changes, displayedStatus: menu.status };
  if (menu.kind === 'sale') return { type: 'updateSale', saleId: menu.id, body };
  return { type: 'saveMenuDay', date: menu.date, body: { ...body, linkToken: menu.linkToken } };
}

export function buildCutoffMutation(
  { date, linkToken }: MenuDay,
  cutoffAt: string | null,
  status?: MenuStatus,
): MutationInput {
  return { type: 'saveMenuDay', date, body: { cutoffAt, status, linkToken } };
}

export function buildCopyMutation(source: MenuDay, { date, linkToken }: MenuDay): MutationInput {
  return { type: 'copyMenuDay', source, body: { date, linkToken, displayedSource: copySourceSchema.parse(source) } };
}

export function buildSoldOutMutation(item: MenuItem, soldOut: boolean): MutationInput {
  return { type: 'setSoldOut', menuItemId: item.id, itemName: item.name, body: { soldOut } };
}

export function buildProductionMutation(item: MenuItem, delta: number, date: string): MutationInput {
  return { type: 'addProduction', menuItemId: item.id, itemName: item.name, body: { delta, date } };
}

/** Returns true when `mutation` edits what the link of `menu` shows. */
export function isMutationOfMenu(mutation: MutationInput, menu: Menu): boolean {
  switch (mutation.type) {
    case 'saveMenuDay':
      return menu.kind === 'day' && mutation.date === menu.date;
    case 'copyMenuDay':
      return menu.kind === 'day' && mutation.body.date === menu.date;
    case 'createSale':
      return mutation.body.id === menu.id;
    case 'updateSale':
      return mutation.saleId === menu.id;
    case 'setSoldOut':
      return menu.items.some((item) => item.id === mutation.menuItemId);
    default:
      return false;
  }
}
