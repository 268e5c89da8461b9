import { CUSTOMER_AUTHOR } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/lib/api/useApiClient';
import { useMembership } from '@/lib/auth/hooks';

import { fetchMemberNames } from './api';

/** Returns a function that names an author, which is a user id or CUSTOMER_AUTHOR. */
export function useAuthorName(): (author: string) => string {
  const { t } = useTranslation('orderDetail');
  const apiClient = useApiClient();
  const { member } = useMembership();
  const { data: memberNames } = useQuery({
    queryKey: ['memberNames'],
    queryFn: () => fetchMemberNames(apiClient),
    meta: { topics: ['store'] },
  });

  return (author) => {
    if (author === CUSTOMER_AUTHOR) return t('history.customer');
    if (author === member.userId) return member.displayName;
    return memberNames?.[author] ?? t('history.unknownMember');
  };
}
