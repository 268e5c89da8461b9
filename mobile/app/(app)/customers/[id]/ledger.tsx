import type { ReactElement } from 'react';

import { CustomerRoute } from '@/components/customers/CustomerRoute';
import { LedgerScreen } from '@/components/customers/LedgerScreen';

export default function LedgerRoute(): ReactElement {
  return <CustomerRoute screen={LedgerScreen} />;
}
