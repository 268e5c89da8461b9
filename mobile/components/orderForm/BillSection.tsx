import { calculateBalanceChanges, calculatePaymentBalance, formatItemQty } from '@chanjang/core';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopUpSheet } from '@/components/prepaid/TopUpSheet';
import { AmountRow, Card, Divider, SectionTitle } from '@/components/ui';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';

type BillSectionProps = { form: ResolvedOrderForm };

/** The order as staff read it back to the customer. */
export function BillSection({ form }: BillSectionProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common', 'prepaid']);
  const [isToppingUp, setIsToppingUp] = useState(false);
  const { preview, order } = form;
  const customer = form.customer?.status === 'active' && !form.isNewCustomer ? form.customer : null;
  const balanceChanges = calculateBalanceChanges([{ before: order ?? null, after: preview }]);
  const remainingBalance = customer ? customer.prepaidBalance + (balanceChanges.get(customer.id) ?? 0) : 0;
  const { amountOutstanding, refundDue } = calculatePaymentBalance(preview);

  return (
    <>
      <SectionTitle
        title={t('bill.title')}
        action={customer ? { label: t('prepaid:topUp'), icon: Wallet, onPress: () => setIsToppingUp(true) } : undefined}
      />
      <Card className="gap-2">
        {preview.lines.map(({ id, nameSnapshot, qty, unitPrice }) => (
          <AmountRow key={id} label={formatItemQty(nameSnapshot, qty)} value={unitPrice * qty} />
        ))}
        {preview.fulfilment === 'delivery' && (
          <AmountRow label={t('common:amount.deliveryFee')} value={preview.deliveryFee} />
        )}
        {preview.lines.length > 0 && <Divider />}
        <AmountRow variant="strong" label={t('common:amount.total')} value={preview.total} />
        {preview.prepaidApplied > 0 && (
          <AmountRow label={t('common:amount.prepaid')} value={-preview.prepaidApplied} valueColor="success" />
        )}
        {preview.amountPaid > 0 && <AmountRow label={t('bill.paid')} value={-preview.amountPaid} />}
        {refundDue > 0 ? (
          <AmountRow variant="total" label={t('common:paymentStatus.refundDue')} value={refundDue} />
        ) : (
          <AmountRow variant="total" label={t('common:amount.due')} value={amountOutstanding} />
        )}
        {(remainingBalance > 0 || preview.prepaidApplied > 0) && (
          <AmountRow label={t('bill.remainingBalance')} value={remainingBalance} />
        )}
      </Card>
      {isToppingUp && customer && <TopUpSheet customer={customer} onClose={() => setIsToppingUp(false)} />}
    </>
  );
}
