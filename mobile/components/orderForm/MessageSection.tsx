import { formatFulfilment, formatOrderLines } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactOffer } from '@/components/paste/ContactOffer';
import { HighlightedMessage } from '@/components/paste/HighlightedMessage';
import { ParseIssueList } from '@/components/paste/ParseIssueList';
import { Card, Divider, Notice, TextField } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { MessageReview } from '@/lib/orderForm/useMessageReview';
import { joinDetails } from '@/lib/text/joinDetails';

type MessageSectionProps = {
  form: ResolvedOrderForm;
  review: MessageReview;
  error?: string;
  onChange: (text: string) => void;
};

export function MessageSection({ form, review, error, onChange }: MessageSectionProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const locale = useLocale();
  const { parsedOrder, openIssues } = review;
  const { menu, values } = form;
  const parsedLines = menu.items.flatMap(({ id, name }) => {
    const qty = review.input.quantities[id];
    return qty ? { nameSnapshot: name, qty } : [];
  });
  const { fulfilment, requestedTime = null } = review.input;
  const fulfilmentLabel = fulfilment && formatFulfilment({ fulfilment, requestedTime }, locale);

  return (
    <>
      <TextField
        label={t('field.rawMessage')}
        placeholder={form.order ? undefined : t('message.placeholder')}
        hint={parsedOrder?.kind === 'other' ? t('message.notAnOrder') : undefined}
        value={values.rawMessage}
        error={error}
        onChangeText={onChange}
        autoCorrect={false}
        multiline
      />
      {parsedLines.length > 0 && (
        <Notice tone="success" message={joinDetails([formatOrderLines(parsedLines), fulfilmentLabel])} />
      )}
      {parsedOrder && <ContactOffer order={form.preview} details={parsedOrder} />}
      {openIssues.length > 0 && (
        <Card className="gap-3">
          <HighlightedMessage text={values.rawMessage} issues={openIssues} />
          <Divider />
          <ParseIssueList
            text={values.rawMessage}
            issues={openIssues}
            menuItems={menu.items}
            onResolve={review.resolveIssues}
          />
        </Card>
      )}
    </>
  );
}
