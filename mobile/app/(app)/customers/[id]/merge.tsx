import type { ReactElement } from 'react';

import { CustomerRoute } from '@/components/customers/CustomerRoute';
import { MergeCustomersScreen } from '@/components/customers/MergeCustomersScreen';

export default function MergeCustomersRoute(): ReactElement {
  return <CustomerRoute screen={MergeCustomersScreen} />;
}
