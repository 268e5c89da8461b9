import { summarizeOrders, type Customer } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PayBackSheet } from '@/components/prepaid/PayBackSheet';
import { TopUpSheet } from '@/components/prepaid/TopUpSheet';
import { Button, ListGroup, ListRow, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLedgerEntries } from '@/lib/customer/historyHooks';
import { openCustomerPage } from '@/lib/customer/navigation';
import { useDisplayedLedger } from '@/lib/customer/useDisplayedLedger';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useReplicaUnpaidOrders } from '@/lib/unpaid/hooks';
import { openUnpaidOrders } from '@/lib/unpaid/navigation';
import { partitionByDueDate } from '@/lib/unpaid/partitionByDueDate';

import { AdjustBalanceSheet } from './AdjustBalanceSheet';
import { LedgerRow } from './LedgerRow';

const RECENT_ENTRY_COUNT = 3;

type PrepaidCardProps = { customer: Customer };

export function PrepaidCard({ customer }: PrepaidCardProps): ReactElement {
  const { t } = useTranslation(['customers', 'prepaid']);
  const { formatWon } = useFormatters();
  const { isOwner } = useMembership();
  const { data, isError } = useLedgerEntries(customer.id);
  const entries = useDisplayedLedger(customer.id, data);
  const { dueOrders } = partitionByDueDate(useReplicaUnpaidOrders(customer.id));
  const isActive = customer.status === 'active';
  const [openSheet, setOpenSheet] = useState<'topUp' | 'payBack' | 'adjustment' | null>(null);

  return (
    <>
      <ListGroup>
        <View className="gap-3 p-4">
          <View accessible>
            <Text variant="label" color="textMuted">
              {t('field.prepaidBalance')}
            </Text>
            <Text variant="figure">{formatWon(customer.prepaidBalance)}</Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t('prepaid:topUp')}
              variant="tinted"
              size="small"
              className="grow"
              disabled={!isActive}
              onPress={() => setOpenSheet('topUp')}
            />
            {customer.prepaidBalance > 0 && (
              <Button
                label={t('prepaid:payBack.action')}
                variant="secondary"
                size="small"
                className="grow"
                onPress={() => setOpenSheet('payBack')}
              />
            )}
            {isOwner && (
              <Button
                label={t('adjust.action')}
                variant="secondary"
                size="small"
                className="grow"
                onPress={() => setOpenSheet('adjustment')}
              />
            )}
          </View>
        </View>
        {dueOrders.length > 0 && (
          <ListRow
            label={t('prepaid:unpaidOrders')}
            value={formatWon(summarizeOrders(dueOrders).amountOutstanding)}
            onPress={() => openUnpaidOrders(customer.id)}
          />
        )}
        {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <LedgerRow key={entry.id} entry={entry} />
        ))}
        {isActive && (entries.length > RECENT_ENTRY_COUNT || isError) && (
          <ListRow label={t('ledger.title')} onPress={() => openCustomerPage(customer.id, 'ledger')} />
        )}
      </ListGroup>
      {openSheet === 'topUp' && <TopUpSheet customer={customer} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'payBack' && <PayBackSheet customer={customer} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'adjustment' && <AdjustBalanceSheet customer={customer} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
