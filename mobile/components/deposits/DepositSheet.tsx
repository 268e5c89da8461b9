import type { Customer, Deposit, PayableOrder } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSearch } from '@/components/orderForm/CustomerSearch';
import { ActionLink, SectionTitle, Sheet } from '@/components/ui';
import type { DepositActions } from '@/lib/deposit/useDepositActions';
import { useDepositLabels } from '@/lib/deposit/useDepositLabels';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import { CustomerChoices } from './CustomerChoices';
import { IgnoreButtons } from './IgnoreButtons';
import { SplitSummary } from './SplitSummary';
import { SuggestionList } from './SuggestionList';

type DepositSheetProps = { deposit: Deposit; actions: DepositActions; onClose: () => void };

/** `customer` is null for the orders that have none. */
type Search = { customer: Customer | null };

/** Selected orders stay selected across searches, so that one deposit can pay for several customers. */
export function DepositSheet({ deposit, actions, onClose }: DepositSheetProps): ReactElement {
  const { t } = useTranslation('deposits');
  const { formatDateTime, formatWon } = useFormatters();
  const { formatPayer } = useDepositLabels();
  const [search, setSearch] = useState<Search | null>(null);
  const [selectedOrders, setSelectedOrders] = useState<PayableOrder[]>([]);
  const customer = search?.customer ?? null;

  return (
    <Sheet
      title={joinDetails([formatPayer(deposit), formatWon(deposit.remainingAmount)])}
      subtitle={formatDateTime(deposit.depositedAt)}
      onClose={onClose}
    >
      {search ? (
        <>
          <SectionTitle
            title={customer?.name ?? t('ordersWithoutCustomer')}
            action={{ label: t('anotherCustomer'), onPress: () => setSearch(null) }}
          />
          <CustomerChoices
            deposit={deposit}
            customerId={customer?.id}
            selectedOrders={selectedOrders}
            actions={actions}
            onSelectOrders={setSelectedOrders}
          />
        </>
      ) : (
        <>
          <CustomerSearch onSelect={(selectedCustomer) => setSearch({ customer: selectedCustomer })} />
          {selectedOrders.length === 0 && (
            <SuggestionList deposit={deposit} suggestions={deposit.suggestions} actions={actions} />
          )}
          <ActionLink
            action={{ label: t('ordersWithoutCustomer'), onPress: () => setSearch({ customer: null }) }}
            className="-my-2"
          />
        </>
      )}
      {search || selectedOrders.length > 0 ? (
        <SplitSummary deposit={deposit} customer={customer} selectedOrders={selectedOrders} actions={actions} />
      ) : (
        <IgnoreButtons deposit={deposit} actions={actions} />
      )}
    </Sheet>
  );
}
