import type { OrderDraft } from '@chanjang/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChipGroup, ErrorNotice, Notice } from '@/components/ui';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useLocale } from '@/lib/i18n/useLocale';
import { formatShortages } from '@/lib/order/formatShortages';
import { findFieldErrors } from '@/lib/orderForm/validateOrderForm';
import type { CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import { buildChangeCorrection, buildChangeMutations, type ChangeProposal } from '@/lib/pasteOrders/proposeChanges';
import { showToast } from '@/lib/toast/showToast';

import { ChangePreview } from './ChangePreview';

type ChangeActionsProps = {
  draft: OrderDraft;
  proposals: ChangeProposal[];
  onCorrect: (draft: OrderDraft, changes: CorrectionChanges) => void;
  /** The list's guard: an applied card leaves the list, and a second tap must not apply the next one. */
  guardDoubleTap: (action: () => unknown) => Promise<void>;
};

/** Shows what a change would do to its order, and applies it. */
export function ChangeActions({ draft, proposals, onCorrect, guardDoubleTap }: ChangeActionsProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const locale = useLocale();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [chosenKind, setChosenKind] = useState<ChangeProposal['kind']>();
  const proposal = proposals.find(({ kind }) => kind === chosenKind) ?? proposals[0];

  /** An unsaved order has no such problem here, because its own card reports it. */
  function findProblem({ form, entry, kind }: ChangeProposal): string | undefined {
    if (entry || kind === 'cancel') return undefined;
    if (form.shortages.length > 0) return formatShortages(form.shortages, locale);
    const { address, ...otherErrors } = findFieldErrors(form, locale);
    return address ? t('change.noAddress') : Object.values(otherErrors)[0];
  }

  function applyProposal(appliedProposal: ChangeProposal): void {
    if (appliedProposal.entry)
      return onCorrect(appliedProposal.entry.draft, buildChangeCorrection(appliedProposal, draft));
    const mutations = buildChangeMutations(appliedProposal, getCurrentTime().toISOString());
    void guardDoubleTap(() =>
      submitMutation(mutations, { onSaved: () => showToast(t('change.applied')), isRepeatable: true }),
    );
  }

  const problem = proposal && findProblem(proposal);
  return (
    <>
      {proposal && proposals.length > 1 && (
        <ChipGroup
          label={t('change.label')}
          options={proposals.map(({ kind }) => ({ value: kind, label: t(`change.kind.${kind}`) }))}
          value={proposal.kind}
          onChange={setChosenKind}
        />
      )}
      {proposal && <ChangePreview proposal={proposal} />}
      {problem !== undefined && <Notice tone="warning" title={problem} message={t('change.openOrder')} />}
      <ErrorNotice error={submitError} />
      <View className="flex-row gap-2">
        <Button
          label={t('message.markHandled')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={() => onCorrect(draft, { isExcluded: true })}
        />
        {proposal && problem === undefined && (
          <Button
            label={t('change.apply')}
            icon={Check}
            variant="tinted"
            size="small"
            className="flex-1"
            isLoading={isSubmitting}
            onPress={() => applyProposal(proposal)}
          />
        )}
      </View>
    </>
  );
}
