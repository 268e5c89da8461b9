import { buildNewMenuDay, type DaySnapshot, type MenuDay } from '@chanjang/core';
import { useMemo } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { createLinkToken } from '@/lib/id/generateIds';

/** Returns the day's menu, or an empty draft that its first mutation creates on the server. */
export function useEditableMenuDay({ date, menuDay }: DaySnapshot): MenuDay {
  const { store } = useMembership();
  return useMemo(() => menuDay ?? buildNewMenuDay(store, date, createLinkToken()), [menuDay, store, date]);
}
