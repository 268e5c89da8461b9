import { createShop } from '@chanjang/server/test/support/testServer';
import { startPhone } from './startPhone';

/** Returns a shop with an open menu of one item, Japchae at 6,000 won, and the owner's phone. */
export async function startShopPhone(itemFields = {}) {
  const shop = await createShop();
  const menu = await shop.openMenuDay({ items: [itemFields] });
  const readProducedQty = async () => (await shop.owner.get(`/menu-days/${shop.today}`)).items[0].producedQty;
  return { shop, menu, item: menu.items[0], readProducedQty, phone: await startPhone(shop.owner) };
}

/** Gives each of the next writes of `phone` one of `plans`. */
export function planWrites(phone, plans) {
  const remainingPlans = [...plans];
  phone.network.planRequest = ({ method }) => (method === 'GET' ? {} : (remainingPlans.shift() ?? {}));
}
