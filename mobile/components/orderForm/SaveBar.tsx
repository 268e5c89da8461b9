import { calculatePaymentBalance, formatBundleHint, formatOrderLines, isSoldOut, sumLineQty } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useToday } from '@/lib/day/useToday';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatShortages } from '@/lib/order/formatShortages';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { OrderSaving } from '@/lib/orderForm/useSaveOrder';

/** More would push the form off a small screen. Each item's row shows its own shortage. */
const MAX_LISTED_SHORTAGE_COUNT = 3;
const BASKET_LINE_COUNT = 2;

type SaveBarProps = { form: ResolvedOrderForm; saving: OrderSaving };

export function SaveBar({ form: { preview, menu, order }, saving }: SaveBarProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common', 'pricing']);
  const { isOwner } = useMembership();
  const { formatWon, formatBusinessDate } = useFormatters();
  const today = useToday();
  const locale = useLocale();
  const { errorMessage, shortages, saveOrder } = saving;
  const shortageText = formatShortages(shortages.slice(0, MAX_LISTED_SHORTAGE_COUNT), locale);
  const bundleHint = formatBundleHint(
    preview,
    menu.items.filter((item) => !isSoldOut(item)),
    locale,
  );
  const { amountOutstanding, refundDue } = calculatePaymentBalance(preview);
  const hasPayments = preview.prepaidApplied > 0 || preview.amountPaid > 0;

  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {shortages.length > 0 &&
        (isOwner ? (
          <Notice
            tone="warning"
            message={shortageText}
            action={{ label: t('stock.override'), onPress: () => saveOrder({ overrideStock: true }) }}
          />
        ) : (
          <Notice tone="warning" title={shortageText} message={t('stock.askOwner')} />
        ))}
      {!order && preview.businessDate < today && (
        <Notice tone="warning" message={t('pastDate', { date: formatBusinessDate(preview.businessDate) })} />
      )}
      {preview.lines.length > 0 && (
        <Text variant="label" color="primaryDark" numberOfLines={BASKET_LINE_COUNT}>
          {t('basket', { lines: formatOrderLines(preview.lines) })}
        </Text>
      )}
      {bundleHint !== null && (
        <Text aria-live="polite" variant="label" color="success">
          {bundleHint}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        <View accessible className="min-w-[45%] shrink">
          <Text variant="caption" color="textMuted">
            {t('common:itemCount', { count: sumLineQty(preview.lines) })} ·{' '}
            {t(`common:fulfilment.${preview.fulfilment}`)}
          </Text>
          <Text variant="title" color={refundDue > 0 ? 'danger' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
            {formatWon(refundDue || amountOutstanding)}
          </Text>
          {hasPayments && (
            <Text variant="caption" color="textMuted">
              {t(refundDue > 0 ? 'pricing:bar.refundDue' : 'pricing:bar.outstanding', {
                total: formatWon(preview.total),
              })}
            </Text>
          )}
        </View>
        <Button
          label={t('common:action.save')}
          isLoading={saving.submittedForm !== null}
          disabled={saving.isBlockedByStock}
          className="grow"
          onPress={saveOrder}
        />
      </View>
    </>
  );
}
