import { formatPhone, type Order, type ParsedOrder } from '@chanjang/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ErrorNotice } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { showToast } from '@/lib/toast/showToast';

type ContactField = 'phone' | 'address';
type ContactOfferProps = { order: Order; details: Pick<ParsedOrder, ContactField> };

/** Offers to save a message's phone number or address to the order's customer, if the customer has none. */
export function ContactOffer({ order, details }: ContactOfferProps): ReactElement | null {
  const { t } = useTranslation('pasteOrders');
  const customer = useCustomerDirectory().findCustomer(order.customerId);
  const { submitMutation, submitError } = useSubmitMutation();
  // The address of a delivery is saved with its order.
  const fields: ContactField[] = order.fulfilment === 'delivery' ? ['phone'] : ['phone', 'address'];
  const offers = fields.flatMap((field) => {
    const value = details[field];
    return value !== null && customer?.[field] === null ? { field, value } : [];
  });
  if (!customer || offers.length === 0) return null;

  const saveField = (field: ContactField, value: string): Promise<boolean> =>
    submitMutation(
      { type: 'updateCustomer', customerId: customer.id, body: { [field]: value } },
      { onSaved: () => showToast(t('contact.saved', { name: customer.name })), isRepeatable: true },
    );

  return (
    <>
      <ChipRow>
        {offers.map(({ field, value }) => (
          <Chip
            key={field}
            icon={UserPlus}
            label={t(`contact.${field}`, { value: field === 'phone' ? formatPhone(value) : value })}
            onPress={() => saveField(field, value)}
          />
        ))}
      </ChipRow>
      <ErrorNotice error={submitError} />
    </>
  );
}
