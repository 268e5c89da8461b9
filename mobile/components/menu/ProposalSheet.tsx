import { saleItemInputSchema, type MenuItemInput } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { omitUnchanged } from '@/lib/form/omitUnchanged';
import { useZodForm } from '@/lib/form/useZodForm';
import type { ItemProposal, ProposalReview } from '@/lib/menu/itemProposals';

import { MenuItemFields } from './MenuItemFields';

type ProposalSheetProps = {
  review: ProposalReview;
  onChange: (changes: Partial<ItemProposal>) => void;
  onClose: () => void;
};

/** Corrects a proposed item. Nothing is stored until the review is saved. */
export function ProposalSheet({ review, onChange, onClose }: ProposalSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { name, price, closingQty, description } = review.dish;
  const form = useZodForm(saleItemInputSchema, { name, price, closingQty, description: description ?? '' });

  function applyCorrection(values: MenuItemInput): void {
    // An unedited field stays undefined, because a corrected name can match a menu item that has a value for it.
    onChange({
      name: values.name,
      price: values.price,
      closingQty: omitUnchanged(values.closingQty, closingQty),
      description: omitUnchanged(values.description, description),
    });
    onClose();
  }

  return (
    <Sheet title={t('item.edit')} isDirty={form.formState.isDirty} onClose={onClose}>
      <MenuItemFields form={form} hasSalePrice={false} otherItems={[]} dishes={[]} />
      <Button label={t('common:action.done')} onPress={form.handleSubmit(applyCorrection)} />
    </Sheet>
  );
}
