import { buildTestMenuDay, buildTestOrder, DATE } from '@chanjang/core/test/builders';

import { buildListSlip } from './buildListSlips';
import { layOutSlip } from './layOutSlip';

it('splits each item of the packing list into pickup and delivery', () => {
  const orders = [
    buildTestOrder({ fulfilment: 'pickup', lines: [{ menuItemId: 'japchae', qty: 2 }] }),
    buildTestOrder({ fulfilment: 'delivery', lines: [{ menuItemId: 'japchae', qty: 3 }] }),
    buildTestOrder({ fulfilment: 'delivery', lines: [{ menuItemId: 'kimchi', qty: 1 }] }),
  ];
  const day = { date: DATE, menuDay: buildTestMenuDay(), sales: [], orders };

  const slip = buildListSlip('packingList', day, { name: '소담반찬', locale: 'ko', regions: [] });

  const lines = layOutSlip(slip, 58).map((line) => line.text);
  expect(lines.slice(3, 7)).toEqual([
    'Japchae                        5',
    '> 포장 2 · 배달 3',
    'Kimchi                         1',
    '> 배달 1',
  ]);
});
