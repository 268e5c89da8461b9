import { sumLineQty, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatShortages } from '@/lib/order/formatShortages';
import type { OrderSaving } from '@/lib/orderForm/useSaveOrder';

/** More would push the form off a small screen. Each item's row shows its own shortage. */
const MAX_LISTED_SHORTAGE_COUNT = 3;

type SaveBarProps = { preview: Order; saving: OrderSaving };

export function SaveBar({ preview, saving }: SaveBarProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { isOwner } = useMembership();
  const { formatWon } = useFormatters();
  const locale = useLocale();
  const { errorMessage, shortages, saveOrder } = saving;
  const shortageText = formatShortages(shortages.slice(0, MAX_LISTED_SHORTAGE_COUNT), locale);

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
      <View className="flex-row items-center gap-3">
        <View accessible className="min-w-[45%] shrink">
          <Text variant="caption" color="textMuted">
            {t('common:itemCount', { count: sumLineQty(preview.lines) })} ·{' '}
            {t(`common:fulfilment.${preview.fulfilment}`)}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatWon(preview.total)}
          </Text>
          {preview.prepaidApplied > 0 && (
            <Text variant="caption" color="success">
              {t('bill.afterPrepaid', { amount: formatWon(preview.amountDue) })}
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
