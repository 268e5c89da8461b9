import { formatFulfilment, formatOrderLines, formatPhone } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

type DraftSummaryProps = { entry: OrderEntry; isNewCustomer: boolean };

/** The order as it will be saved. */
export function DraftSummary({ entry, isNewCustomer }: DraftSummaryProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderForm']);
  const { formatWon } = useFormatters();
  const locale = useLocale();
  const { customer, preview } = entry.form;
  const fulfilment = formatFulfilment(preview, locale);
  const details = [customer?.phone && formatPhone(customer.phone), preview.address, preview.memo].filter(Boolean);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" color={customer ? 'text' : 'textMuted'} numberOfLines={1} className="flex-1">
          {customer?.name ?? t('card.noCustomer')}
        </Text>
        {preview.lines.length > 0 && <Text variant="heading">{formatWon(preview.total)}</Text>}
      </View>
      {preview.lines.length > 0 && <Text variant="bodyStrong">{formatOrderLines(preview.lines)}</Text>}
      {details.length > 0 && (
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <Badge
          tone={preview.fulfilment === 'delivery' ? 'info' : 'neutral'}
          label={entry.isFulfilmentDefault ? t('card.defaulted', { fulfilment }) : fulfilment}
        />
        {isNewCustomer && <Badge tone="primary" label={t('orderForm:customer.new')} />}
        {preview.prepaidApplied > 0 && (
          <Badge tone="success" label={t('card.prepaid', { amount: formatWon(preview.prepaidApplied) })} />
        )}
        {entry.isStockOverridden && entry.shortages.length > 0 && <Badge tone="warning" label={t('card.overridden')} />}
      </View>
    </View>
  );
}
