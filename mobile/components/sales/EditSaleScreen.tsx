import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateScreen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useSale } from '@/lib/sale/hooks';
import { getSaleRoute } from '@/lib/sale/navigation';
import { buildSaleUpdate } from '@/lib/sale/saleForm';

import { SaleForm } from './SaleForm';

export function EditSaleScreen(): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { isOwner } = useMembership();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sale, error, refetch } = useSale(id);

  if (!isOwner) return <Redirect href="/sales" />;
  if (!sale) return <LoadStateScreen title={t('form.editTitle')} error={error} onRetry={refetch} />;
  return (
    <SaleForm
      title={t('form.editTitle')}
      submitLabel={t('common:action.save')}
      sale={sale}
      hasOrders={sale.orders.length > 0}
      buildMutation={(values, initialValues) => ({
        type: 'updateSale',
        saleId: id,
        body: buildSaleUpdate(values, initialValues),
      })}
      onSaved={() => router.dismissTo(getSaleRoute(id))}
    />
  );
}
