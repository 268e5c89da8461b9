import { buildSale } from '@chanjang/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { createLinkToken, generateId } from '@/lib/id/generateIds';
import { getSaleRoute } from '@/lib/sale/navigation';
import { getDefaultSaleFields, toSaleFields } from '@/lib/sale/saleForm';

import { SaleForm } from './SaleForm';

/** Saves a draft without items, and continues to the sale's screen, where items are added. */
export function NewSaleScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { store, isOwner } = useMembership();
  const [sale] = useState(() =>
    buildSale(store.id, { ...getDefaultSaleFields(getCurrentTime()), id: generateId(), linkToken: createLinkToken() }),
  );
  const { id, linkToken } = sale;

  if (!isOwner) return <Redirect href="/sales" />;
  return (
    <SaleForm
      title={t('create')}
      submitLabel={t('form.saveAndAddItems')}
      sale={sale}
      hasOrders={false}
      buildMutation={(values) => ({ type: 'createSale', body: { ...toSaleFields(values), id, linkToken } })}
      onSaved={() => router.replace(getSaleRoute(id))}
    />
  );
}
