import type { OrderDraft } from '@chanjang/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerRow } from '@/components/orderForm/CustomerRow';
import { ListGroup, ListRow, Notice, Text } from '@/components/ui';
import type { CustomerChoice } from '@/lib/orderForm/orderInput';
import { toCustomerName, type FindCustomer } from '@/lib/pasteOrders/draftCustomers';

type SenderCandidatesProps = {
  draft: OrderDraft;
  findCustomer: FindCustomer;
  onChoose: (choice: CustomerChoice) => void;
};

/** Asks for the customer of a draft that has none. */
export function SenderCandidates({ draft, findCustomer, onChoose }: SenderCandidatesProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const { sender, senderMatch, parsedOrder } = draft;
  if (senderMatch.kind !== 'candidates') return <Notice tone="warning" message={t('problem.noCustomer')} />;

  return (
    <View className="gap-1.5">
      <Text color="warning">{t('problem.chooseCustomer')}</Text>
      <ListGroup>
        {senderMatch.customerIds
          .flatMap((customerId) => findCustomer(customerId) ?? [])
          .map((customer) => (
            <CustomerRow
              key={customer.id}
              customer={customer}
              onPress={() => onChoose({ kind: 'existing', id: customer.id })}
            />
          ))}
        {sender !== null && (
          <ListRow
            icon={UserPlus}
            label={t('problem.newCustomer')}
            hasChevron={false}
            onPress={() => onChoose({ kind: 'new', name: toCustomerName(sender), phone: parsedOrder.phone ?? '' })}
          />
        )}
      </ListGroup>
    </View>
  );
}
