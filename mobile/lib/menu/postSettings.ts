import {
  addCalendarDays,
  removeBundleItems,
  toTimestamp,
  type Bundle,
  type MenuDay,
  type ParsedMenuPost,
  type SaveMenuDayRequest,
} from '@chanjang/core';

import type { ProposalReview } from './itemProposals';

export const POST_SETTING_NAMES = ['bundles', 'cutoffAt', 'notice'] as const;
export type PostSettingName = (typeof POST_SETTING_NAMES)[number];

/** What a post states besides its items. A field that it does not state is undefined. */
export type PostSettings = { bundles?: Bundle[]; cutoffAt?: string; notice?: string };

/** `reviews` has an entry for each item of `post`. A bundle keeps only the selected ones. */
export function resolvePostSettings(post: ParsedMenuPost, reviews: ProposalReview[], date: string): PostSettings {
  const itemIds = reviews.map(({ proposal, existingItem }) =>
    proposal.isSelected ? (existingItem ?? proposal).id : null,
  );
  const bundles = post.bundles
    .map(({ qty, price, itemIndexes }) => ({
      qty,
      price,
      menuItemIds: itemIndexes.flatMap((index) => itemIds[index] ?? []),
    }))
    .filter(({ menuItemIds }) => menuItemIds.length > 0);
  const { cutoff, notice } = post;
  return {
    bundles: bundles.length > 0 ? bundles : undefined,
    cutoffAt: cutoff ? toTimestamp(addCalendarDays(date, -cutoff.daysBefore), cutoff.timeOfDay) : undefined,
    notice: notice ?? undefined,
  };
}

/** The owner must ask for a setting that overwrites the menu's own, and for a cutoff that would close it at once. */
export function listDefaultSettings({ cutoffAt }: PostSettings, menuDay: MenuDay, now: string): PostSettingName[] {
  const isDefault = {
    bundles: true,
    cutoffAt: menuDay.cutoffAt === null && cutoffAt !== undefined && cutoffAt > now,
    notice: menuDay.notice === null,
  };
  return POST_SETTING_NAMES.filter((name) => isDefault[name]);
}

/** The menu's own bundles stay, less the items that move to a bundle of the post. */
export function toSettingChanges(
  settings: PostSettings,
  selectedNames: PostSettingName[],
  menuDay: MenuDay,
): Pick<SaveMenuDayRequest, PostSettingName> {
  const { bundles, ...otherSettings }: PostSettings = Object.fromEntries(
    selectedNames.map((name) => [name, settings[name]]),
  );
  if (!bundles) return otherSettings;
  const bundledItemIds = bundles.flatMap(({ menuItemIds }) => menuItemIds);
  return { ...otherSettings, bundles: [...removeBundleItems(menuDay.bundles, bundledItemIds), ...bundles] };
}
