import type { Menu, OrderDraft, ParsedThread } from '@chanjang/core';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGap, Screen, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useFormatters } from '@/lib/i18n/useFormatters';
import {
  buildSkipMutation,
  clearReview,
  correctDraft,
  type CorrectionChanges,
  type PasteReview,
  type UpdateReview,
} from '@/lib/pasteOrders/pasteReview';
import { proposeChanges } from '@/lib/pasteOrders/proposeChanges';
import { listOpenDrafts, type ReviewEntry, type ReviewGroup } from '@/lib/pasteOrders/reviewEntries';
import { reviewThread } from '@/lib/pasteOrders/reviewThread';
import { useReviewContext } from '@/lib/pasteOrders/useReviewContext';
import type { SaveOrders } from '@/lib/pasteOrders/useSaveEntries';
import type { StoreReview } from '@/lib/pasteOrders/useStoredReview';
import { useDispatchMutation } from '@/lib/sync/hooks';

import { ChangeActions } from './ChangeActions';
import { DraftCard } from './DraftCard';
import { DraftSheet } from './DraftSheet';
import { GroupTabs } from './GroupTabs';
import { MessageCard } from './MessageCard';
import { ReviewActions } from './ReviewActions';
import { ReviewFooter } from './ReviewFooter';
import { ReviewListHeader } from './ReviewListHeader';

/** Until the user chooses a group, the first of these that has entries is shown. */
const GROUP_PRIORITY = ['needsReview', 'ready', 'changes'] as const;

export type ReviewStepProps = {
  review: PasteReview;
  thread: ParsedThread;
  menu: Menu;
  menuChips: ReactElement;
  storeReview: StoreReview;
  onUpdate: UpdateReview;
  onReplaceText: (text: string) => void;
  onDiscard: () => void;
  onSave: SaveOrders;
};

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { review, thread, menu, menuChips, storeReview, onUpdate, onReplaceText, onDiscard, onSave } = props;
  const { t } = useTranslation('pasteOrders');
  const { formatBusinessDate } = useFormatters();
  const [chosenGroup, setChosenGroup] = useState<ReviewGroup | null>(null);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const guardDoubleTap = useDoubleTapGuard();
  const dispatchMutation = useDispatchMutation();
  const context = useReviewContext(menu, thread);
  const groups = useMemo(() => reviewThread(thread, review, context), [thread, review, context]);

  const openDrafts = listOpenDrafts(groups);
  const isFinished = openDrafts.length === 0;
  useEffect(() => storeReview(isFinished ? clearReview(review) : review), [storeReview, isFinished, review]);

  const group = chosenGroup ?? GROUP_PRIORITY.find((name) => groups[name].length > 0) ?? 'skipped';
  const orderEntries = [...groups.ready, ...groups.needsReview];
  const editedEntry = orderEntries.find(({ draft }) => draft.messageKey === editedKey);

  function applyChanges(draft: OrderDraft, changes: CorrectionChanges): void {
    onUpdate((previousReview) => correctDraft(previousReview, draft, changes));
    const skipMutation = buildSkipMutation(menu.id, draft, changes);
    if (skipMutation) dispatchMutation(skipMutation);
  }

  /** A corrected card can leave the list, and a second tap must not reach the card that replaces it. */
  function applyCardChanges(draft: OrderDraft, changes: CorrectionChanges): void {
    void guardDoubleTap(() => applyChanges(draft, changes));
  }

  function renderEntry(entry: ReviewEntry): ReactElement {
    const { draft } = entry;
    if (entry.kind === 'order') {
      return (
        <DraftCard
          entry={entry}
          findCustomer={context.findCustomer}
          onCorrect={(changes) => applyCardChanges(draft, changes)}
          onEdit={() => setEditedKey(draft.messageKey)}
        />
      );
    }
    const links = {
      orders: draft.linkedOrderIds.flatMap((orderId) => context.orders.find(({ id }) => id === orderId) ?? []),
      entries: orderEntries.filter((other) => draft.linkedDraftKeys.includes(other.draft.messageKey)),
    };
    return (
      <MessageCard entry={entry} links={links} onCorrect={applyCardChanges} onEdit={setEditedKey}>
        {entry.reason === 'change' && (
          <ChangeActions
            key={draft.messageKey}
            draft={draft}
            proposals={proposeChanges(draft, links, thread, context)}
            onCorrect={applyCardChanges}
            guardDoubleTap={guardDoubleTap}
          />
        )}
      </MessageCard>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={formatBusinessDate(review.date)}
      isScrollable={false}
      actions={
        <ReviewActions menu={menu} openDrafts={openDrafts} onReplaceText={onReplaceText} onDiscard={onDiscard} />
      }
      toolbar={
        <>
          {menuChips}
          <GroupTabs groups={groups} value={group} onChange={setChosenGroup} />
        </>
      }
      footer={
        <ReviewFooter
          readyEntries={groups.ready}
          isFinished={isFinished}
          onSave={() => onSave(groups.ready, context.findCustomer)}
        />
      }
    >
      <VirtualList<ReviewEntry>
        key={group}
        data={groups[group]}
        keyExtractor={({ draft }) => draft.messageKey}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderEntry(item)}
        contentContainerStyle={listContentStyle}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <ReviewListHeader
            group={group}
            groups={groups}
            defaultFulfilment={review.defaultFulfilment}
            onChange={(fields) => onUpdate((previousReview) => ({ ...previousReview, ...fields }))}
          />
        }
        ListEmptyComponent={
          <EmptyState icon={Inbox} tone="neutral" title={t('empty.title')} message={t(`empty.${group}`)} />
        }
      />
      {editedEntry && (
        <DraftSheet
          entry={editedEntry}
          onCorrect={(changes) => applyChanges(editedEntry.draft, changes)}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Screen>
  );
}
