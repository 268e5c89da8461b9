import { type Href, router } from 'expo-router';

export function getCustomerRoute(id: string): Href {
  return { pathname: '/customers/[id]', params: { id } };
}

export function openCustomer(id: string): void {
  router.navigate(getCustomerRoute(id));
}

export function openCustomerPage(id: string, page: 'edit' | 'ledger' | 'merge' | 'statement'): void {
  router.navigate({ pathname: `/customers/[id]/${page}`, params: { id } });
}
