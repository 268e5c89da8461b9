import { formatFulfilment, formatOrderLines, type Order } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ChangeProposal } from '@/lib/pasteOrders/proposeChanges';
import { joinDetails } from '@/lib/text/joinDetails';

type PreviewRowProps = { label: string; className?: string; children: ReactNode };
type ChangePreviewProps = { proposal: ChangeProposal };

function PreviewRow({ label, className = '', children }: PreviewRowProps): ReactElement {
  return (
    <View accessible className={`flex-row gap-3 px-3 py-2.5 ${className}`}>
      <Text variant="label" color="textMuted" className="min-w-12">
        {label}
      </Text>
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** The order before and after a change. */
export function ChangePreview({ proposal: { kind, before, form } }: ChangePreviewProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderDetail']);
  const { formatWon } = useFormatters();
  const locale = useLocale();

  function renderOrder(order: Order, variant: 'body' | 'bodyStrong'): ReactElement {
    const { lines, total, address, memo } = order;
    return (
      <>
        <Text variant={variant}>{formatOrderLines(lines)}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([formatWon(total), formatFulfilment(order, locale), address, memo])}
        </Text>
      </>
    );
  }

  return (
    <View className="overflow-hidden rounded-xl border border-border">
      <PreviewRow label={t('change.before')}>{renderOrder(before, 'body')}</PreviewRow>
      {kind === 'cancel' ? (
        <PreviewRow label={t('change.after')} className="bg-danger-tint">
          <Text variant="bodyStrong" color="danger">
            {t('change.cancelled')}
          </Text>
          {before.amountPaid > 0 && (
            <Text variant="caption">{t('orderDetail:cancel.refund', { amount: formatWon(before.amountPaid) })}</Text>
          )}
        </PreviewRow>
      ) : (
        <PreviewRow label={t('change.after')} className="bg-success-tint">
          {renderOrder(form.preview, 'bodyStrong')}
        </PreviewRow>
      )}
    </View>
  );
}
