import { MENU, startReview } from '@/test/pasteReview';

it("applies the menu's bundles to a pasted order", () => {
  const menu = { ...MENU, bundles: [{ qty: 2, price: 13_000, menuItemIds: ['kimchi-stew', 'bean-stew'] }] };

  const { ready } = startReview('가은: 김치찌개 1 된장찌개 1', { menu }).getGroups();

  expect(ready[0].form.preview.total).toBe(13_000);
});
