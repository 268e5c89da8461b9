import { calculateBalanceChanges, calculatePaymentBalance, priceBasket } from '@chanjang/core';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BillLineRow } from '@/components/orders/BillLineRow';
import { DeductionRows } from '@/components/orders/DeductionRows';
import { TopUpSheet } from '@/components/prepaid/TopUpSheet';
import { ActionLink, AmountRow, Card, Divider, Text } from '@/components/ui';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';

import { DiscountSheet } from './DiscountSheet';

type BillSectionProps = { form: ResolvedOrderForm; onChange: ChangeInput };

/** The order as staff read it back to the customer. */
export function BillSection({ form, onChange }: BillSectionProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common', 'prepaid']);
  const [isToppingUp, setIsToppingUp] = useState(false);
  const [isDiscounting, setIsDiscounting] = useState(false);
  const { preview, order } = form;
  const customer = form.customer?.status === 'active' && !form.isNewCustomer ? form.customer : null;
  const balanceChanges = calculateBalanceChanges([{ before: order ?? null, after: preview }]);
  const remainingBalance = customer ? customer.prepaidBalance + (balanceChanges.get(customer.id) ?? 0) : 0;
  const { amountOutstanding, refundDue } = calculatePaymentBalance(preview);

  return (
    <>
      <View className="-mb-2 min-h-11 flex-row items-center gap-4">
        <Text role="heading" variant="heading" className="flex-1">
          {t('bill.title')}
        </Text>
        {preview.lines.length > 0 && (
          <ActionLink
            action={{ label: t('field.discount'), icon: BadgePercent, onPress: () => setIsDiscounting(true) }}
          />
        )}
        {customer && (
          <ActionLink action={{ label: t('prepaid:topUp'), icon: Wallet, onPress: () => setIsToppingUp(true) }} />
        )}
      </View>
      <Card className="gap-2">
        {preview.lines.map((line) => (
          <BillLineRow key={line.id} line={line} />
        ))}
        {preview.fulfilment === 'delivery' && (
          <AmountRow label={t('common:amount.deliveryFee')} value={preview.deliveryFee} />
        )}
        <DeductionRows order={preview} />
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
      {isDiscounting && (
        <DiscountSheet
          discount={form.values.discount}
          netSubtotal={priceBasket(preview).netSubtotal}
          onChange={(discount) => onChange({ discount })}
          onClose={() => setIsDiscounting(false)}
        />
      )}
      {isToppingUp && customer && <TopUpSheet customer={customer} onClose={() => setIsToppingUp(false)} />}
    </>
  );
}
