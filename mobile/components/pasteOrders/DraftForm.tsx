import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomerSection } from '@/components/orderForm/CustomerSection';
import { FulfilmentSection } from '@/components/orderForm/FulfilmentSection';
import { ItemSection } from '@/components/orderForm/ItemSection';
import { ParseIssueList } from '@/components/paste/ParseIssueList';
import { AmountRow, Button, TextField } from '@/components/ui';
import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useLocale } from '@/lib/i18n/useLocale';
import { generateId } from '@/lib/id/generateIds';
import { mergeInputs, type OrderInput } from '@/lib/orderForm/orderInput';
import { resolveOrderForm } from '@/lib/orderForm/resolveOrderForm';
import { findFieldErrors } from '@/lib/orderForm/validateOrderForm';
import {
  buildIssueChanges,
  EMPTY_CORRECTION,
  listOpenIssues,
  mergeCorrection,
  type CorrectionChanges,
} from '@/lib/pasteOrders/pasteReview';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

import { OriginalMessage } from './OriginalMessage';

type DraftFormProps = { entry: OrderEntry; onChange: () => void; onSubmit: (changes: CorrectionChanges) => void };

/** Accepts incomplete values too: such a draft stays under review, where its card names what is missing. */
export function DraftForm({ entry, onChange, onSubmit }: DraftFormProps): ReactElement {
  const { t } = useTranslation(['orderForm', 'common']);
  const { customers, findCustomer } = useCustomerDirectory();
  const [correction, setCorrection] = useState(EMPTY_CORRECTION);
  // A new customer's final id is derived from the submitted name and phone number.
  const [ids] = useState(() => ({ ...entry.form.ids, newCustomerId: generateId() }));

  const { draft } = entry;
  const context = { ...entry.form, ids, customers, findCustomer };
  const form = resolveOrderForm(mergeInputs(entry.input, correction.input), context, entry.form.preview.createdAt);
  const errors = findFieldErrors(form, useLocale());
  const openIssues = listOpenIssues(entry.openIssues, correction);

  function applyChanges(changes: CorrectionChanges): void {
    setCorrection((previousCorrection) => mergeCorrection(previousCorrection, changes));
    onChange();
  }

  function changeInput(input: Partial<OrderInput>): void {
    applyChanges({ input });
  }

  return (
    <View className="gap-3">
      <OriginalMessage draft={draft} issues={openIssues} />
      {openIssues.length > 0 && (
        <ParseIssueList
          text={draft.text}
          issues={openIssues}
          menuItems={form.menu.items}
          onResolve={(issues, line) => applyChanges(buildIssueChanges(issues, line, form.values.quantities))}
        />
      )}
      <CustomerSection
        form={form}
        errors={errors}
        initialQuery={draft.parsedOrder.phoneSuffix ?? ''}
        onChange={(customer) => changeInput({ customer })}
        onClear={() => changeInput({ customer: { kind: 'none' } })}
      />
      <ItemSection form={form} onChange={changeInput} />
      <FulfilmentSection form={form} errors={errors} onChange={changeInput} />
      <TextField
        label={t('field.memo')}
        placeholder={t('memoPlaceholder')}
        value={form.values.memo}
        error={errors.memo}
        onChangeText={(memo) => changeInput({ memo })}
        isOptional
        multiline
      />
      <AmountRow variant="strong" label={t('common:amount.total')} value={form.preview.total} />
      <Button
        label={t('common:action.done')}
        onPress={() => onSubmit({ input: correction.input, closedKeys: correction.closedKeys })}
      />
    </View>
  );
}
