import { calculateSurplusQty, proposeClearance, type MenuDay } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, Field, SegmentedControl, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { createLinkToken, generateId } from '@/lib/id/generateIds';
import { openShareLink } from '@/lib/link/navigation';

import { ClearanceItemRow } from './ClearanceItemRow';

const DISCOUNT_OPTIONS = [10, 20, 30, 40, 50].map((percent) => ({ value: String(percent), label: `${percent}%` }));
const DEFAULT_DISCOUNT_PERCENT = 30;

type ClearanceSheetProps = {
  /** The menu as it was when the sheet opened. Saving moves no more than the surplus that is left by then. */
  menuDay: MenuDay;
  onClose: () => void;
};

/** Opens a sale of the surplus of menuDay, and shows its link. */
export function ClearanceSheet({ menuDay, onClose }: ClearanceSheetProps): ReactElement {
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

    await submitMutation(
      { type: 'createSale', body },
      { onSaved: () => showLink(body.id, body.fulfilmentDate ?? menuDay.date) },
    );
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
