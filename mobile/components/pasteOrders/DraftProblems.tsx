import { formatOrderLines, formatOrderNumber } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatShortages } from '@/lib/order/formatShortages';
import { VALIDATED_FIELDS } from '@/lib/orderForm/validateOrderForm';
import type { DraftWarning } from '@/lib/pasteOrders/draftWarnings';
import type { CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

type DraftProblemsProps = { entry: OrderEntry; onCorrect: (changes: CorrectionChanges) => void };

/** What keeps a draft from being saved, other than its parse issues and its customer. */
export function DraftProblems({ entry, onCorrect }: DraftProblemsProps): ReactElement {
  const { t } = useTranslation(['pasteOrders', 'orderForm']);
  const { isOwner } = useMembership();
  const locale = useLocale();
  const { form, openIssues, warnings, fieldErrors, shortages, rejectionMessage } = entry;
  const shortageText = formatShortages(shortages, locale);
  const overrideAction = {
    label: t('orderForm:stock.override'),
    onPress: () => onCorrect({ isStockOverridden: true }),
  };

  function describeCause(warning: DraftWarning): string {
    if ('order' in warning) return `${formatOrderNumber(warning.order)} · ${formatOrderLines(warning.order.lines)}`;
    return 'text' in warning ? `“${warning.text}”` : t('warning.check');
  }

  return (
    <>
      {rejectionMessage !== undefined && (
        <Notice
          tone="danger"
          title={t('problem.rejected')}
          message={rejectionMessage}
          action={{ label: t('problem.includeAgain'), onPress: () => onCorrect({ rejectionMessage: undefined }) }}
        />
      )}
      {form.preview.lines.length === 0 && openIssues.length === 0 && (
        <Notice tone="warning" message={t('problem.noItems')} />
      )}
      {VALIDATED_FIELDS.map((name) => {
        const message = fieldErrors[name];
        return message ? (
          <Notice key={name} tone="warning" title={t(`orderForm:field.${name}`)} message={message} />
        ) : null;
      })}
      {warnings.map((warning) => (
        <Notice
          key={warning.key}
          tone="warning"
          title={t(`warning.${warning.reason}`)}
          message={describeCause(warning)}
          action={{ label: t('warning.accept'), onPress: () => onCorrect({ closedKeys: [warning.key] }) }}
        />
      ))}
      {shortages.length > 0 && !entry.isStockOverridden && (
        <Notice
          tone="warning"
          title={shortageText}
          message={t(isOwner ? 'problem.stockOrder' : 'orderForm:stock.askOwner')}
          action={isOwner ? overrideAction : undefined}
        />
      )}
    </>
  );
}
