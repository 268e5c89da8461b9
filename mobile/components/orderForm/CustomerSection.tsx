import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, SectionTitle, Text } from '@/components/ui';
import { parseNewCustomer } from '@/lib/customer/parseNewCustomer';
import type { CustomerChoice } from '@/lib/orderForm/orderInput';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

import { CustomerRow } from './CustomerRow';
import { CustomerSearch } from './CustomerSearch';
import { NewCustomerFields } from './NewCustomerFields';

type CustomerSectionProps = {
  form: ResolvedOrderForm;
  errors: FieldErrors;
  initialQuery: string;
  onChange: (choice: CustomerChoice) => void;
  onClear: () => void;
};

export function CustomerSection({ form, errors, initialQuery, onChange, onClear }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const { customer, values } = form;

  function startNewCustomer(query: string): void {
    onChange({ kind: 'new', ...parseNewCustomer(query) });
  }

  if (values.customer.kind === 'new') {
    return (
      <>
        <SectionTitle
          title={t('customer.new')}
          action={{ label: t('customer.backToSearch'), icon: Search, onPress: onClear }}
        />
        <NewCustomerFields
          choice={values.customer}
          knownCustomer={form.isNewCustomer ? null : customer}
          errors={errors}
          onChange={onChange}
        />
      </>
    );
  }

  if (customer) {
    return (
      <ListGroup>
        <CustomerRow
          customer={customer}
          trailing={<IconButton icon={X} tone="neutral" label={t('customer.change')} onPress={onClear} />}
        />
        {customer.note !== null && <Text className="px-4 py-2.5">{customer.note}</Text>}
      </ListGroup>
    );
  }

  return (
    <CustomerSearch
      key={initialQuery}
      initialQuery={initialQuery}
      placeholder={values.source === 'instore' ? t('customer.optional') : undefined}
      trailing={
        <IconButton icon={UserPlus} tone="primary" label={t('customer.new')} onPress={() => startNewCustomer('')} />
      }
      onSelect={({ id }) => onChange({ kind: 'existing', id })}
      onCreate={startNewCustomer}
    />
  );
}
