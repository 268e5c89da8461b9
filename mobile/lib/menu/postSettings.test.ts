import { listDefaultSettings, toSettingChanges } from './postSettings';

const MENU_DAY = { cutoffAt: null, notice: null, bundles: [] };
const NOW = '2027-03-10T03:00:00.000Z';

it('does not select a cutoff that has passed', () => {
  expect(listDefaultSettings({ cutoffAt: '2027-03-10T02:00:00.000Z' }, MENU_DAY, NOW)).not.toContain('cutoffAt');
});

it("does not select a notice that would replace the menu's", () => {
  expect(listDefaultSettings({ notice: 'New' }, { ...MENU_DAY, notice: 'Old' }, NOW)).not.toContain('notice');
});

it("keeps the menu's bundle for the items that the post does not bundle", () => {
  const menuDay = { ...MENU_DAY, bundles: [{ qty: 2, price: 9000, menuItemIds: ['soup', 'radish'] }] };
  const bundles = [{ qty: 3, price: 10_000, menuItemIds: ['radish'] }];

  expect(toSettingChanges({ bundles }, ['bundles'], menuDay).bundles).toEqual([
    { qty: 2, price: 9000, menuItemIds: ['soup'] },
    ...bundles,
  ]);
});
