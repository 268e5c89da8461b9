import { buildSenderIndex, type Menu, type Order } from '@chanjang/core';
import { useMemo } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useLocale } from '@/lib/i18n/useLocale';

import type { ReviewContext } from './reviewEntries';

export function useReviewContext(menu: Menu, orders: Order[]): ReviewContext {
  const { store, user, isOwner } = useMembership();
  const { customers, findCustomer } = useCustomerDirectory();
  const locale = useLocale();
  const senderIndex = useMemo(() => buildSenderIndex(customers), [customers]);

  return useMemo(
    () => ({ menu, orders, store, userId: user.id, isOwner, senderIndex, findCustomer, locale }),
    [menu, orders, store, user.id, isOwner, senderIndex, findCustomer, locale],
  );
}
