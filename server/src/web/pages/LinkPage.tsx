/** @jsxRuntime automatic */
import type { Store } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { MenuView } from '../menuView';
import type { FormValues } from '../orderForm/formValues';
import { usePage } from '../pageContext';
import { buildOrderPath } from '../urls';
import { MenuChoicePage } from './MenuChoicePage';
import { MessagePage } from './MessagePage';
import { OrderPage } from './OrderPage';

type LinkPageProps = { token: string; store: Store; menus: MenuView[]; values: FormValues };

/** Selects the page for the menus behind a link. */
export function LinkPage({ token, store, menus, values }: LinkPageProps): ReactNode {
  const { messages } = usePage().text;
  const { nonce } = values;
  const reloadPath = buildOrderPath({ token }, nonce);
  if (store.areLinksPaused) {
    return <MessagePage icon="clock" store={store} reloadPath={reloadPath} {...messages.paused} />;
  }
  if (menus.length > 1) return <MenuChoicePage token={token} nonce={nonce} store={store} menus={menus} />;

  const [menu] = menus;
  const isStoreLink = token === store.linkToken;
  if (!menu) return <MessagePage icon="clock" store={store} reloadPath={reloadPath} {...messages.nothingOpen} />;

  if (menu.orderingState === 'closed') {
    return (
      <MessagePage
        icon="closed"
        store={store}
        menuTitle={menu.title}
        reloadPath={isStoreLink ? reloadPath : undefined}
        {...messages.closed}
      />
    );
  }
  if (menu.orderingState === 'scheduled' && menu.openingTime) {
    return (
      <MessagePage
        icon="clock"
        store={store}
        menuTitle={menu.title}
        reloadPath={reloadPath}
        title={messages.scheduledTitle}
        body={messages.getScheduledBody(menu.openingTime)}
      />
    );
  }
  // A draft has no public items.
  if (menu.items.length === 0)
    return <MessagePage icon="clock" store={store} reloadPath={reloadPath} {...messages.draft} />;

  // The form names its menu, because the store link may lead to another one by the time it is submitted.
  return <OrderPage address={{ token, menuId: isStoreLink ? menu.id : undefined }} menu={menu} values={values} />;
}
