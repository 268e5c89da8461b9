import { buildMergedCustomer, type Customer } from '@chanjang/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from '@/components/orderForm/CustomerRow';
import { CustomerSearch } from '@/components/orderForm/CustomerSearch';
import { AmountRow, Button, Card, ErrorNotice, Notice, Screen, SectionTitle, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useBlockedReason, useMergeCustomers } from '@/lib/customer/ownerHooks';
import { useConfirm } from '@/lib/services/useConfirm';
import { showToast } from '@/lib/toast/showToast';

import { CustomerProfileCard } from './CustomerProfileCard';

type MergeCustomersScreenProps = { customer: Customer };

export function MergeCustomersScreen({ customer }: MergeCustomersScreenProps): ReactElement {
  const { t } = useTranslation('customers');
  const { store } = useMembership();
  const requestConfirmation = useConfirm();
  const blockedReason = useBlockedReason();
  const merge = useMergeCustomers(customer.id);
  // The preview is computed once, since `customer` can include the merge before this screen closes.
  const [selection, setSelection] = useState<{ source: Customer; preview: Customer } | null>(null);

  function selectSource(source: Customer): void {
    merge.reset();
    setSelection({ source, preview: buildMergedCustomer(customer, source, store.locale) });
  }

  function finishMerge(): void {
    showToast(t('merge.done'));
    router.back();
  }

  async function confirmMerge(source: Customer): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('merge.confirmTitle', { source: source.name, target: customer.name }),
      message: t('merge.confirmMessage'),
      confirmLabel: t('merge.action'),
    });
    if (isConfirmed) merge.mutate(source.id, { onSuccess: finishMerge });
  }

  if (!selection) {
    return (
      <Screen title={t('merge.title')} subtitle={customer.name}>
        <Text color="textMuted">{t('merge.prompt', { name: customer.name })}</Text>
        <CustomerSearch excludedCustomerId={customer.id} onSelect={selectSource} autoFocus />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('merge.title')}
      subtitle={customer.name}
      footer={
        <>
          {blockedReason === null ? <ErrorNotice error={merge.error} /> : <Notice message={blockedReason} />}
          <Button
            label={t('merge.action')}
            isLoading={merge.isPending}
            disabled={blockedReason !== null}
            onPress={() => confirmMerge(selection.source)}
          />
        </>
      }
    >
      <SectionTitle
        title={t('merge.source')}
        action={{ label: t('merge.change'), onPress: () => setSelection(null) }}
      />
      <Card isPadded={false}>
        <CustomerRow customer={selection.source} />
      </Card>
      <SectionTitle title={t('merge.result')} />
      <CustomerProfileCard customer={selection.preview} />
      <AmountRow variant="total" label={t('field.prepaidBalance')} value={selection.preview.prepaidBalance} />
    </Screen>
  );
}
