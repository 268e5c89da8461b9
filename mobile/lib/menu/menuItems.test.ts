import { buildItemUpdate, findDuplicateItemIds, moveItemId, suggestDishes } from './menuItems';

function toItems(...names: string[]) {
  return names.map((name) => ({ id: name, name }));
}

describe('findDuplicateItemIds', () => {
  it('ignores spaces and letter case', () => {
    expect(findDuplicateItemIds(toItems('Egg roll', 'Japchae', 'eggroll'))).toEqual(new Set(['Egg roll', 'eggroll']));
  });
});

describe('moveItemId', () => {
  it('moves an item to a later index', () => {
    expect(moveItemId(toItems('a', 'b', 'c'), 'a', 1)).toEqual(['b', 'a', 'c']);
  });

  it('moves an item to an earlier index', () => {
    expect(moveItemId(toItems('a', 'b', 'c'), 'c', 1)).toEqual(['a', 'c', 'b']);
  });
});

describe('suggestDishes', () => {
  it('lists a name that starts with the text before one that contains it', () => {
    expect(suggestDishes(toItems('갓김치', '김치전', '잡채'), '김치', [])).toEqual(toItems('김치전', '갓김치'));
  });

  it('omits a dish that is already on the menu', () => {
    expect(suggestDishes(toItems('갓김치', '김치전'), '김치', toItems('김치 전'))).toEqual(toItems('갓김치'));
  });
});

describe('buildItemUpdate', () => {
  const item = { id: 'a', name: 'Japchae', price: 6000, salePrice: null, closingQty: 10, description: '300 g' };

  it('omits the fields that were not edited', () => {
    expect(buildItemUpdate({ ...item, price: 0 }, item)).toEqual({ id: 'a', price: 0 });
  });

  it('sends null for a cleared closingQty', () => {
    expect(buildItemUpdate({ ...item, closingQty: null }, item).closingQty).toBeNull();
  });

  it('sends no price with a changed name', () => {
    expect(buildItemUpdate({ ...item, name: 'Beef japchae' }, item)).toEqual({ id: 'a', name: 'Beef japchae' });
  });
});
