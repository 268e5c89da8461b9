import type { Menu } from '@chanjang/core';
import { useState, type ReactElement } from 'react';

import { MenuChips } from '@/components/menu/MenuChips';
import { getCurrentTime } from '@/lib/clock/serverClock';
import { useDishAliases } from '@/lib/dish/hooks';
import { clearReview, selectAliases, type PasteReview } from '@/lib/pasteOrders/pasteReview';
import type { StoreReview } from '@/lib/pasteOrders/useStoredReview';

import { MenuMissingStep } from './MenuMissingStep';
import { ThreadReview } from './ThreadReview';
import { ThreadTextStep } from './ThreadTextStep';

type PasteOrdersStepsProps = { menus: Menu[]; initialReview: PasteReview; storeReview: StoreReview };

/** Holds the review, and shows the text box until it has a text. */
export function PasteOrdersSteps({ menus, initialReview, storeReview }: PasteOrdersStepsProps): ReactElement {
  const [review, setReview] = useState(initialReview);
  const currentAliases = useDishAliases();
  const menu = menus.find(({ id }) => id === review.menuId);
  const menuChips = (
    <MenuChips menus={menus} menuId={review.menuId} onChange={(menuId) => setReview({ ...review, menuId })} />
  );

  function replaceText(text: string): void {
    const pastedReview = {
      ...review,
      text,
      pastedAt: getCurrentTime().toISOString(),
      savedKeys: [],
      aliasesByDishId: selectAliases(review, currentAliases),
    };
    setReview(pastedReview);
    storeReview(pastedReview);
  }

  function discardReview(): void {
    const clearedReview = clearReview(review);
    setReview(clearedReview);
    storeReview(clearedReview);
  }

  // Another menu must not stand in for the chosen one, because its prices differ.
  if (!menu) return <MenuMissingStep menuChips={menuChips} />;
  if (review.text === '') return <ThreadTextStep date={review.date} menuChips={menuChips} onSubmit={replaceText} />;
  return (
    <ThreadReview
      review={review}
      menu={menu}
      menuChips={menuChips}
      storeReview={storeReview}
      onUpdate={setReview}
      onReplaceText={replaceText}
      onDiscard={discardReview}
    />
  );
}
