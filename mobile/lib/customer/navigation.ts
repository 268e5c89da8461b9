import { router } from 'expo-router';

export function openCustomer(id: string): void {
  router.navigate({ pathname: '/customers/[id]', params: { id } });
}

export function openCustomerPage(id: string, page: 'edit' | 'ledger' | 'merge'): void {
  router.navigate({ pathname: `/customers/[id]/${page}`, params: { id } });
}
