import type { ReactElement } from 'react';

import { CustomerRoute } from '@/components/customers/CustomerRoute';
import { StatementScreen } from '@/components/statement/StatementScreen';

export default function StatementRoute(): ReactElement {
  return <CustomerRoute screen={StatementScreen} />;
}
