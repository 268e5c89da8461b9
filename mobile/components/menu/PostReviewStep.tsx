import { LIMITS, mergeDefined, type DaySnapshot } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, ListGap, Notice, Screen, Text } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useConfirmDiscard } from '@/lib/form/useConfirmDiscard';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import {
  findProposalError,
  reviewProposals,
  toMenuChanges,
  type ItemProposal,
  type ProposalReview,
} from '@/lib/menu/itemProposals';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';

import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';

type PostReviewStepProps = {
  day: DaySnapshot;
  initialProposals: ItemProposal[];
  onEditText: () => void;
  onSaved: () => void;
};

export function PostReviewStep({ day, initialProposals, onEditText, onSaved }: PostReviewStepProps): ReactElement {
  const { t } = useTranslation('menu');
  const { formatBusinessDate } = useFormatters();
  const menuDay = useEditableMenuDay(day);
  const confirmDiscard = useConfirmDiscard();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [proposals, setProposals] = useState(initialProposals);
  const [editedReview, setEditedReview] = useState<ProposalReview | null>(null);
  const reviews = reviewProposals(proposals, menuDay.items);
  const selectedReviews = reviews.filter((review) => review.proposal.isSelected);
  const proposalError = findProposalError(selectedReviews, menuDay.items.length);

  function updateProposal({ id }: ItemProposal, changes: Partial<ItemProposal>): void {
    setProposals((previous) =>
      previous.map((proposal) => (proposal.id === id ? mergeDefined(proposal, changes) : proposal)),
    );
  }

  async function editText(): Promise<void> {
    if (proposals === initialProposals || (await confirmDiscard())) onEditText();
  }

  async function saveItems(): Promise<void> {
    const successMessage = t('post.saved', { count: selectedReviews.length });
    await submitMutation(buildMenuMutation(menuDay, toMenuChanges(selectedReviews)), { successMessage, onSaved });
  }

  return (
    <Screen
      title={t('post.reviewTitle')}
      subtitle={formatBusinessDate(day.date)}
      isScrollable={false}
      actions={<Button label={t('post.editText')} variant="text" size="small" onPress={editText} />}
      footer={
        <>
          {proposalError && (
            <Notice tone="warning" message={t(`post.error.${proposalError}`, { max: LIMITS.itemsPerMenu })} />
          )}
          <ErrorNotice error={submitError} />
          <Button
            label={t('post.save', { count: selectedReviews.length })}
            isLoading={isSubmitting}
            disabled={selectedReviews.length === 0 || proposalError !== null}
            onPress={saveItems}
          />
        </>
      }
    >
      <FlashList
        data={reviews}
        keyExtractor={(review) => review.proposal.id}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <Text color="textMuted" className="pb-3">
            {t('post.reviewHint')}
          </Text>
        }
        renderItem={({ item: review }) => (
          <ProposalRow
            review={review}
            onSelectedChange={(isSelected) => updateProposal(review.proposal, { isSelected })}
            onEdit={() => setEditedReview(review)}
          />
        )}
      />
      {editedReview && (
        <ProposalSheet
          review={editedReview}
          onChange={(changes) => updateProposal(editedReview.proposal, changes)}
          onClose={() => setEditedReview(null)}
        />
      )}
    </Screen>
  );
}
