import {
  isStandingItem,
  LIMITS,
  menuItemInputSchema,
  mergeDefined,
  toComparisonKey,
  type ItemValues,
  type MenuChanges,
  type MenuItem,
  type ParsedMenuItem,
  type ParsedMenuPost,
  type WithItemIds,
} from '@chanjang/core';

import { buildItemUpdate, findDuplicateItemIds } from './menuItems';

/** An item read from a post. An undefined field leaves the value of the matching menu item as it is. */
export type ItemProposal = Pick<ItemValues, 'name' | 'price'> &
  Partial<ItemValues> &
  Pick<ParsedMenuItem, 'category' | 'origin'> & {
    id: string;
    isSelected: boolean;
    /** What the post says is left. It is the closing quantity of a new item only. */
    remainingQty?: number | null;
  };

export type ProposalStatus = 'new' | 'changed' | 'unchanged' | 'duplicate' | 'invalid';

export type ProposalReview = {
  proposal: ItemProposal;
  /** The menu item with the same name, ignoring spaces and letter case. */
  existingItem: MenuItem | undefined;
  /** The values that the item has once it is saved. */
  dish: ItemValues;
  status: ProposalStatus;
};

/** Of several items with one name, only the first is selected. */
export function proposeItems({ items, hasRemainingQtys }: ParsedMenuPost, generateId: () => string): ItemProposal[] {
  const nameKeys = items.map((item) => toComparisonKey(item.name));
  return items.map(({ name, closingQty, ...fields }, index) => ({
    id: generateId(),
    name,
    ...fields,
    ...(hasRemainingQtys ? { remainingQty: closingQty } : { closingQty: closingQty ?? undefined }),
    isSelected: nameKeys.indexOf(toComparisonKey(name)) === index,
  }));
}

function getProposalStatus(dish: ItemValues, existingItem: MenuItem | undefined): ProposalStatus {
  if (!menuItemInputSchema.safeParse(dish).success) return 'invalid';
  if (!existingItem) return 'new';
  const { price, closingQty, description } = existingItem;
  const isEqual = dish.price === price && dish.closingQty === closingQty && dish.description === description;
  return isEqual ? 'unchanged' : 'changed';
}

export function reviewProposals(proposals: ItemProposal[], menuItems: MenuItem[]): ProposalReview[] {
  // A standing item reaches the link only if its dish is added as a new item.
  const ownItems = menuItems.filter((item) => !isStandingItem(item));
  const itemsByNameKey = new Map(ownItems.map((item) => [toComparisonKey(item.name), item]));
  const allDuplicateIds = findDuplicateItemIds(proposals);
  const selectedDuplicateIds = findDuplicateItemIds(proposals.filter((proposal) => proposal.isSelected));

  return proposals.map((proposal) => {
    const { name, price, closingQty, description } = proposal;
    const existingItem = itemsByNameKey.get(toComparisonKey(name));
    const currentDish: ItemValues = existingItem ?? {
      name,
      price,
      closingQty: proposal.remainingQty ?? null,
      description: null,
    };
    const dish = mergeDefined(currentDish, { price, closingQty, description });
    const duplicateIds = proposal.isSelected ? selectedDuplicateIds : allDuplicateIds;
    const status = duplicateIds.has(proposal.id) ? 'duplicate' : getProposalStatus(dish, existingItem);
    return { proposal, existingItem, dish, status };
  });
}

/** Returns why selectedReviews cannot be saved to a menu of menuItemCount items, or null when they can. */
export function findProposalError(
  selectedReviews: ProposalReview[],
  menuItemCount: number,
): 'duplicate' | 'invalid' | 'tooManyItems' | null {
  const statuses = selectedReviews.map((review) => review.status);
  if (statuses.includes('duplicate')) return 'duplicate';
  if (statuses.includes('invalid')) return 'invalid';
  const newItemCount = statuses.filter((status) => status === 'new').length;
  return menuItemCount + newItemCount > LIMITS.itemsPerMenu ? 'tooManyItems' : null;
}

function getDishLabels({ category, origin }: ItemProposal): Pick<ItemProposal, 'category' | 'origin'> {
  return { category, origin };
}

/** An item that the menu already has is sent with only its changed fields. */
export function toMenuChanges(reviews: ProposalReview[]): WithItemIds<MenuChanges> {
  return {
    items: reviews.flatMap(({ proposal, existingItem, dish }) =>
      existingItem ? [] : { ...dish, ...getDishLabels(proposal), id: proposal.id },
    ),
    itemUpdates: reviews.flatMap(({ proposal, existingItem, dish }) =>
      existingItem ? { ...buildItemUpdate(dish, existingItem), ...getDishLabels(proposal) } : [],
    ),
  };
}
