import type { ReactElement } from 'react';

import { CustomerDetailScreen } from '@/components/customers/CustomerDetailScreen';
import { CustomerRoute } from '@/components/customers/CustomerRoute';

export default function CustomerDetailRoute(): ReactElement {
  return <CustomerRoute screen={CustomerDetailScreen} />;
}
