import {
  calculateSurplusQty,
  isSaleOnDate,
  proposeClearance,
  toUniqueTitle,
  type Leftovers,
  type MutationInput,
} from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, Field, SegmentedControl, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { createLinkToken, generateId } from '@/lib/id/generateIds';
import { openShareLink } from '@/lib/link/navigation';
import { useReplicaSales } from '@/lib/sale/useReplicaSales';

import { ClearanceItemRow } from './ClearanceItemRow';

const DISCOUNT_OPTIONS = [10, 20, 30, 40, 50].map((percent) => ({ value: String(percent), label: `${percent}%` }));
const DEFAULT_DISCOUNT_PERCENT = 30;

type ClearanceSheetProps = {
  /** As they were when the sheet opened. Saving moves no more than the surplus that is left by then. */
  leftovers: Leftovers;
  onClose: () => void;
};

function buildCloseMutation(saleId: string): MutationInput {
  return { type: 'updateSale', saleId, body: { status: 'closed' } };
}

/** Opens a sale of `leftovers`, and shows its link. */
export function ClearanceSheet({ leftovers, onClose }: ClearanceSheetProps): ReactElement {
  const { menuDay, endedSaleIds } = leftovers;
  const sales = useReplicaSales();
  const { t } = useTranslation('sales');
  const { store } = useMembership();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [discountPercent, setDiscountPercent] = useState(DEFAULT_DISCOUNT_PERCENT);
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});
  const surplusItems = menuDay.items.filter((item) => calculateSurplusQty(item) > 0);
  const selectedItems = surplusItems.filter((item) => !isExcludedById[item.id]);

  function showLink(saleId: string, date: string): void {
    onClose();
    openShareLink(saleId, date);
  }

  async function openClearance(): Promise<void> {
    const title = t('clearance.saleTitle', { lng: store.locale });
    const body = proposeClearance(
      { ...menuDay, items: selectedItems },
      { id: generateId(), linkToken: createLinkToken(), title, discountPercent, now: getCurrentTime() },
    );
    if (!body) return;

    const date = body.fulfilmentDate ?? menuDay.date;
    const usedTitles = sales.filter((sale) => isSaleOnDate(sale, date)).map((sale) => sale.title);
    const creation: MutationInput = { type: 'createSale', body: { ...body, title: toUniqueTitle(title, usedTitles) } };
    await submitMutation([...endedSaleIds.map(buildCloseMutation), creation], {
      onSaved: () => showLink(body.id, date),
    });
  }

  return (
    <Sheet title={t('clearance.action')} subtitle={t('clearance.explanation')} onClose={onClose}>
      <Field label={t('clearance.discount')}>
        <SegmentedControl
          label={t('clearance.discount')}
          options={DISCOUNT_OPTIONS}
          value={String(discountPercent)}
          onChange={(value) => setDiscountPercent(Number(value))}
        />
      </Field>
      <View>
        {surplusItems.map((item) => (
          <ClearanceItemRow
            key={item.id}
            item={item}
            discountPercent={discountPercent}
            isSelected={!isExcludedById[item.id]}
            onChange={(isSelected) => setIsExcludedById((previous) => ({ ...previous, [item.id]: !isSelected }))}
          />
        ))}
      </View>
      <ErrorNotice error={submitError} />
      <Button
        label={t('clearance.open')}
        isLoading={isSubmitting}
        disabled={selectedItems.length === 0}
        onPress={openClearance}
      />
    </Sheet>
  );
}
