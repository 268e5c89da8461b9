import { expect, it } from 'vitest';
import { parseMenuPost } from './parseMenuPost';

it('does not read a bundle price below a fee as a size of the last dish', () => {
  const { items } = parseMenuPost('파래무침 3000원\n배송비 2,500원\n3팩 10,000원 행사중');

  expect(items).toEqual([{ name: '파래무침', price: 3000, closingQty: null }]);
});
