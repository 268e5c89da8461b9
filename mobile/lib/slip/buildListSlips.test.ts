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

it('lists the time, lines, notes and memo of a bag', () => {
  const lines = [{ nameSnapshot: '잡채', qty: 2, note: '덜 맵게' }];
  const orders = [buildTestOrder({ customerName: '김민지', requestedTime: '17:30', memo: '수저 빼고', lines })];

  const slip = buildListSlip('bagList', { date: DATE, orders }, { name: '소담반찬', locale: 'ko', regions: [] });

  expect(layOutSlip(slip, 58).slice(3, 6)).toMatchObject([
    { text: '[ ] 김민지 · 포장 오후 5:30' },
    { text: '#1 잡채×2 (덜 맵게)' },
    { text: '메모: 수저 빼고' },
  ]);
});
