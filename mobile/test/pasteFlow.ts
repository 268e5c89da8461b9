import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from './flow';
import { pressButton } from './interactions';

export const PASTE_URL = '/paste-orders';
const ITEMS = [{ name: '잡채' }, { name: '김치찌개', closingQty: 2 }, { name: '된장찌개' }];

export async function createShopWithMenu() {
  const shop = await createShop();
  return { ...shop, menu: await shop.openMenuDay({ items: ITEMS }) };
}

export async function pasteThread(text: string) {
  await Clipboard.setStringAsync(text);
  await pressButton('Paste');
}

export async function openReview(shop, text: string, options = {}) {
  const app = await renderApp({ user: shop.owner, url: PASTE_URL, ...options });
  await pasteThread(text);
  await screen.findByLabelText('Messages');
  return app;
}
