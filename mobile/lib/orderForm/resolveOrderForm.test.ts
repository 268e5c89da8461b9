import { AUTHORSHIP, buildTestMenuDay, buildTestOrder } from '@chanjang/core/test/builders';

import { buildSaveMutations } from './orderFormMutations';
import { buildAdditionInput, convertOrderToInput, EMPTY_INPUT, mergeInputs } from './orderInput';
import { resolveOrderForm } from './resolveOrderForm';

function resolveForm(changes, order?) {
  const context = {
    menu: buildTestMenuDay(),
    order,
    store: { defaultDeliveryFee: 3000, freeDeliveryThreshold: null, regions: [] },
    userId: AUTHORSHIP.by,
    ids: { orderId: 'order-2', temporaryNumber: 'P-2', newCustomerId: 'customer-2' },
    customers: [],
    findCustomer: () => undefined,
  };
  return resolveOrderForm(
    mergeInputs(order ? convertOrderToInput(order) : EMPTY_INPUT, changes),
    context,
    AUTHORSHIP.at,
  );
}

function buildBody(changes, order?) {
  return buildSaveMutations(resolveForm(changes, order), { now: AUTHORSHIP.at })[0].body;
}

it('sends only the option of a line that an edit changes', () => {
  const lineOptions = { japchae: { freeQty: 0, customUnitPrice: null, note: 'Mild' } };

  expect(buildBody({ lineOptions }, buildTestOrder()).lines).toEqual([
    { menuItemId: 'japchae', note: 'Mild', unitPrice: 6000 },
  ]);
});

it('lowers freeQty with the quantity', () => {
  const body = buildBody({ quantities: { japchae: 1 }, lineOptions: { japchae: { freeQty: 2 } } });

  expect(body.lines).toMatchObject([{ qty: 1, freeQty: 1 }]);
});

it('rounds the total after a discount in percent down to 10 won', () => {
  const form = resolveForm({
    quantities: { japchae: 1 },
    lineOptions: { japchae: { customUnitPrice: 6500 } },
    discount: { unit: 'percent', value: 5 },
  });

  expect(form.preview.total).toBe(6170);
});

it('keeps the free units and the discount of a new order that is added to a saved one', () => {
  const order = buildTestOrder();
  const input = {
    quantities: { japchae: 2 },
    lineOptions: { japchae: { freeQty: 1 } },
    discount: { unit: 'won', value: 500 },
  };

  const addition = buildAdditionInput(order, input, resolveForm(input).preview);

  expect(resolveForm(addition, order).preview.total).toBe(17_500);
});
