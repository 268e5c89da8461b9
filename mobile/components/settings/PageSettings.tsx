import { POLICY_FIELDS, POLICY_TITLES } from '@chanjang/core';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLocale } from '@/lib/i18n/useLocale';

import { LogoRow } from './LogoRow';

export function PageSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const { store } = useMembership();

  return (
    <ListGroup title={t('group.page')}>
      <LogoRow />
      <ListRow
        icon={IdCard}
        label={t('seller.title')}
        hint={store.businessInfo?.registrationNumber ?? t('notSet')}
        onPress={() => router.navigate('/seller-details')}
      />
      {POLICY_FIELDS.map((field) => (
        <ListRow
          key={field}
          icon={FileText}
          tone="neutral"
          label={POLICY_TITLES[field][locale]}
          hint={store[field] === null ? t('policy.default') : t('policy.custom')}
          onPress={() => router.navigate({ pathname: '/policy', params: { field } })}
        />
      ))}
    </ListGroup>
  );
}
