import { addCalendarDays, buildSenderIndex, type Menu, type ParsedThread } from '@chanjang/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useMembership } from '@/lib/auth/hooks';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { selectMenuDay } from '@/lib/day/selectDay';
import { useLocale } from '@/lib/i18n/useLocale';
import { useReplica } from '@/lib/sync/replicaHooks';

import type { ReviewContext } from './reviewEntries';

/** A message may have been saved on a menu this many days before or after the thread's. */
const NEARBY_DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

export function useReviewContext(menu: Menu, thread: ParsedThread): ReviewContext {
  const { store, user, isOwner } = useMembership();
  const { customers, findCustomer } = useCustomerDirectory();
  const locale = useLocale();
  const senderIndex = useMemo(() => buildSenderIndex(customers), [customers]);

  const requestedDates = [...new Set(thread.messageDrafts.flatMap(({ requestedDate }) => requestedDate ?? []))];
  const nearbyDates = NEARBY_DAY_OFFSETS.map((dayCount) => addCalendarDays(thread.date, dayCount));
  const orderDates = [...new Set([...nearbyDates, thread.today, ...requestedDates])];
  const orders = useReplica(
    useShallow((replica) => orderDates.flatMap((date) => replica.orders.listBy('businessDate', date))),
  );
  const requestedMenus = useReplica(
    useShallow((replica) =>
      requestedDates.flatMap((date) => selectMenuDay(replica, date) ?? []).filter(({ items }) => items.length > 0),
    ),
  );

  return useMemo(
    () => ({ menu, orders, requestedMenus, store, userId: user.id, isOwner, senderIndex, findCustomer, locale }),
    [menu, orders, requestedMenus, store, user.id, isOwner, senderIndex, findCustomer, locale],
  );
}
