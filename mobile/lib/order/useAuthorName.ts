import { CUSTOMER_AUTHOR } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';

/** Returns a function that names an author, which is a user id or CUSTOMER_AUTHOR. */
export function useAuthorName(): (author: string) => string {
  const { t } = useTranslation('orderDetail');
  const { memberNames } = useMembership();

  return (author) =>
    author === CUSTOMER_AUTHOR ? t('history.customer') : (memberNames[author] ?? t('history.unknownMember'));
}
