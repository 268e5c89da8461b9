import { LIMITS, mergeDefined, type DaySnapshot, type ParsedMenuPost } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorNotice, ListGap, Notice, Screen, Text, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useConfirmDiscard } from '@/lib/form/useConfirmDiscard';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { generateId } from '@/lib/id/generateIds';
import {
  findProposalError,
  proposeItems,
  reviewProposals,
  toMenuChanges,
  type ItemProposal,
  type ProposalReview,
} from '@/lib/menu/itemProposals';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { listDefaultSettings, resolvePostSettings, toSettingChanges } from '@/lib/menu/postSettings';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';

import { PostExtras } from './PostExtras';
import { ProposalRow } from './ProposalRow';
import { ProposalSheet } from './ProposalSheet';

type PostReviewStepProps = {
  day: DaySnapshot;
  post: ParsedMenuPost;
  onEditText: () => void;
  onSaved: () => void;
};

export function PostReviewStep({ day, post, onEditText, onSaved }: PostReviewStepProps): ReactElement {
  const { t } = useTranslation('menu');
  const { formatBusinessDate } = useFormatters();
  const menuDay = useEditableMenuDay(day);
  const confirmDiscard = useConfirmDiscard();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const [initialProposals] = useState(() => proposeItems(post, generateId));
  const [proposals, setProposals] = useState(initialProposals);
  const [editedReview, setEditedReview] = useState<ProposalReview | null>(null);
  const reviews = reviewProposals(proposals, menuDay.items);
  const selectedReviews = reviews.filter((review) => review.proposal.isSelected);
  const proposalError = findProposalError(selectedReviews, menuDay.items.length);
  const settings = resolvePostSettings(post, reviews, day.date);
  // The post's cutoff takes precedence over the usual cutoff, which a menu has before its first save.
  const savedMenuDay = day.menuDay ?? { ...menuDay, cutoffAt: null };
  const [settingNames, setSettingNames] = useState(() =>
    listDefaultSettings(settings, savedMenuDay, getCurrentTime().toISOString()),
  );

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
    const changes = { ...toMenuChanges(selectedReviews), ...toSettingChanges(settings, settingNames, menuDay) };
    await submitMutation(buildMenuMutation(menuDay, changes), { successMessage, onSaved });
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
      <VirtualList
        data={reviews}
        keyExtractor={(review) => review.proposal.id}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Text color="textMuted">{t('post.reviewHint')}</Text>
            <PostExtras
              settings={settings}
              selectedNames={settingNames}
              items={reviews.map(({ proposal, existingItem }) => existingItem ?? proposal)}
              unusedLines={post.unusedLines}
              onChange={setSettingNames}
            />
          </View>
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
