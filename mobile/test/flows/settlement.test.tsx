import { addCalendarDays, describeError } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';
import { readSheet } from 'read-excel-file/node';

import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';

describe('Settlement', () => {
  /** A 6,000 won pickup order two days ago and a 15,000 won delivery order yesterday. */
  async function renderTwoPastDays() {
    const shop = await createShop();
    await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -2) }));
    const delivery = { qty: 2, fulfilment: 'delivery', address: '중동 1', deliveryFee: 3000 };
    await shop.createOrder(await shop.openMenuDay({ date: addCalendarDays(shop.today, -1) }), delivery);
    const app = await renderApp({ user: shop.owner, url: '/settlement' });
    await pressControl('radio', '7 days');
    return { shop, app };
  }

  it('acceptance check 11: separate pickup and delivery totals of two past days add up to the overall total', async () => {
    await renderTwoPastDays();

    const [overall, pickup, delivery] = await screen.findAllByRole('summary');

    expect(pickup).toHaveTextContent('Pickup · 1 order6,000 won');
    expect(delivery).toHaveTextContent('Delivery · 1 order15,000 won');
    expect(overall).toHaveTextContent('Revenue · 2 orders21,000 won');
  });

  it('exports the totals as numbers', async () => {
    const { app } = await renderTwoPastDays();

    await pressButton('Export');

    await waitFor(() => expect(app.services.shareFile).toHaveBeenCalled());
    const [{ content }] = app.services.shareFile.mock.calls[0];
    expect(await readSheet(Buffer.from(content))).toContainEqual(['Revenue', 6000, 15_000, 21_000]);
  });

  it("shows the server's error when the export fails", async () => {
    const { app } = await renderTwoPastDays();
    app.failRequests('/settlement/export');

    await pressButton('Export');

    await screen.findByText('Nothing was exported');
    expect(screen.getByText(describeError({ code: 'internal_error', details: {} }, 'en'))).toBeOnTheScreen();
  });

  it('counts a dish as VAT-exempt from the date that its form asks for', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay({ date: '2026-12-01' });
    await shop.createOrder(menuDay);
    await renderApp({ user: shop.owner, url: `/dishes/${menuDay.items[0].dishId}` });

    await pressControl('checkbox', 'VAT-exempt');
    await pickDateOrTime('From which date?', '2026-12-01');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await shop.owner.get('/settlement?from=2026-12-01&to=2026-12-01')).overall.taxExemptAmount).toBe(6000);
  });

  it('names the limit for a range of more than 366 days', async () => {
    const { shop } = await renderTwoPastDays();

    await pickDateOrTime('From', addCalendarDays(shop.today, -366));

    expect(await screen.findByText('Choose at most 366 days')).toBeOnTheScreen();
  });
});
