import {
  buildCorrectionMutation,
  correctionRequestSchema,
  countRefundableQty,
  formatOrderNumber,
  priceCorrectionLines,
  splitCorrection,
  type Correction,
  type Order,
  type RefundMethod,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountRow,
  Button,
  Checkbox,
  Chip,
  ChipRow,
  ErrorNotice,
  FormMoneyField,
  FormTextField,
  Sheet,
} from '@/components/ui';
import { useCreateAuthorship } from '@/lib/auth/useCreateAuthorship';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';

import { CorrectionLineRow } from './CorrectionLineRow';
import { RefundMethodButtons } from './RefundMethodButtons';

const PRESET_REASONS = ['quality', 'missing', 'returned', 'wrongAmount'] as const;
const SPLIT_FIELDS = ['outstandingReduction', 'prepaidReturned', 'refundAmount'] as const;

type CorrectionSheetProps = { initialOrder: Order; onClose: () => void };

/** Lowers the total of a completed order and records its refund, in one mutation. */
export function CorrectionSheet({ initialOrder, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatWon } = useFormatters();
  const createAuthorship = useCreateAuthorship();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [order] = useState(initialOrder);
  const [lines, setLines] = useState<Correction['lines']>([]);
  const schema = correctionRequestSchema
    .pick({ reason: true })
    .extend({ amount: correctionRequestSchema.shape.amount.max(order.total) });
  const { control, handleSubmit, setValue, formState } = useZodForm(schema, { amount: undefined, reason: '' });
  const [enteredAmount, enteredReason] = useWatch({ control, name: ['amount', 'reason'] });
  const split = splitCorrection(order, Math.min(enteredAmount || 0, order.total));
  const setValueOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function selectLines(candidates: Correction['lines'], amount = priceCorrectionLines(order, candidates)): void {
    setLines(candidates.filter(({ qty }) => qty > 0));
    setValue('amount', amount, setValueOptions);
  }

  function selectQty(menuItemId: string, qty: number): void {
    selectLines([...lines.filter((line) => line.menuItemId !== menuItemId), { menuItemId, qty }]);
  }

  function selectWholeOrder(): void {
    selectLines(
      order.lines.map((line) => ({ menuItemId: line.menuItemId, qty: countRefundableQty(order, line) })),
      order.total,
    );
  }

  function saveCorrection(refundMethod?: RefundMethod): Promise<unknown> {
    return handleSubmit(({ amount, reason }) =>
      submitMutation(
        buildCorrectionMutation(order, { id: generateId(), amount, reason, lines, refundMethod }, createAuthorship()),
        {
          successMessage: t('correction.recorded', { amount: formatWon(amount) }),
          onSaved: onClose,
        },
      ),
    )();
  }

  return (
    <Sheet
      title={t('correction.title')}
      subtitle={`${formatOrderNumber(order)} · ${t('orderTotal', { amount: formatWon(order.total) })}`}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <View>
        {order.lines.map((line) => (
          <CorrectionLineRow
            key={line.id}
            order={order}
            line={line}
            selectedQty={lines.find(({ menuItemId }) => menuItemId === line.menuItemId)?.qty ?? 0}
            onChange={(qty) => selectQty(line.menuItemId, qty)}
          />
        ))}
        <Checkbox
          label={t('correction.wholeOrder')}
          value={enteredAmount === order.total}
          onChange={(isChecked) => (isChecked ? selectWholeOrder() : selectLines([]))}
        />
      </View>
      <FormMoneyField control={control} name="amount" label={t('correction.amount')} selectTextOnFocus />
      <View className="gap-1">
        <FormTextField control={control} name="reason" label={t('correction.reason')} />
        <ChipRow isScrollable>
          {PRESET_REASONS.map((name) => t(`correction.presetReason.${name}`)).map((reason) => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === enteredReason}
              onPress={() => setValue('reason', reason, setValueOptions)}
            />
          ))}
        </ChipRow>
      </View>
      {SPLIT_FIELDS.filter((field) => split[field] > 0).map((field) => (
        <AmountRow
          key={field}
          variant={field === 'refundAmount' ? 'total' : 'strong'}
          label={t(`correction.${field}`)}
          value={split[field]}
        />
      ))}
      <ErrorNotice error={submitError} />
      {split.refundAmount > 0 ? (
        <RefundMethodButtons orders={[order]} disabled={isSubmitting} onSelect={saveCorrection} />
      ) : (
        <Button label={t('correction.submit')} isLoading={isSubmitting} onPress={saveCorrection} />
      )}
    </Sheet>
  );
}
