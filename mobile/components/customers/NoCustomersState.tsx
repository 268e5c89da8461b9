import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

type NoCustomersStateProps = { isFiltered: boolean; onShowAll: () => void };

export function NoCustomersState({ isFiltered, onShowAll }: NoCustomersStateProps): ReactElement {
  const { t } = useTranslation('customers');
  const { isOwner } = useMembership();

  if (isFiltered) {
    const action = { label: t('noMatch.action'), onPress: onShowAll };
    return <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} action={action} />;
  }

  const action = isOwner
    ? { label: t('import.title'), onPress: () => router.navigate('/customers/import') }
    : { label: t('add'), onPress: () => router.navigate('/customers/new') };
  return <EmptyState icon={BookUser} title={t('empty.title')} message={t('empty.message')} action={action} />;
}
