import type { ReactElement } from 'react';

import { CustomerFormScreen } from '@/components/customers/CustomerFormScreen';
import { CustomerRoute } from '@/components/customers/CustomerRoute';

export default function EditCustomerRoute(): ReactElement {
  return <CustomerRoute screen={CustomerFormScreen} />;
}
