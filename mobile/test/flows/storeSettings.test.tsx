import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';

async function fetchStore(shop) {
  return (await shop.owner.get('/me')).store;
}

/** A row and the input of its sheet have the same label, so the input is found by its placeholder. */
async function editField({ label, placeholder, text }) {
  await pressButton(label);
  fireEvent.changeText(await screen.findByPlaceholderText(placeholder), text);
  await pressButton('Save');
}

describe('store fields', () => {
  it('shows a new store name after saving it', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/store-settings' });

    await editField({ label: 'Store name', placeholder: 'Store name', text: ' 소담 반찬 ' });

    expect(await screen.findByText('소담 반찬')).toBeOnTheScreen();
  });

  it.each([
    ['Phone', '032-123-4567', '+82 32-555-0100', { phone: '0325550100' }],
    ['Bank account', 'Bank, account number, holder', '국민 123-45 김소담', { bankAccount: '국민 123-45 김소담' }],
    ['Largest order', '1,000,000', '300,000', { maxLinkOrderTotal: 300000 }],
    ['Delivery fee', '0', '', { defaultDeliveryFee: 0 }],
    ['Minimum order', 'No minimum', '15,000', { minDeliverySubtotal: 15000 }],
    ['Free delivery', 'No free delivery', '30000', { freeDeliveryThreshold: 30000 }],
  ])('saves %s', async (label, placeholder, text, expectedFields) => {
    const shop = await createShop({ defaultDeliveryFee: 3000 });
    await renderApp({ user: shop.owner, url: '/store-settings' });

    await editField({ label, placeholder, text });
    await screen.findByText('Saved');

    expect(await fetchStore(shop)).toMatchObject(expectedFields);
  });

  it('keeps a field that another phone changed while the sheet was open', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/store-settings' });
    await pressButton('Store name');
    fireEvent.changeText(await screen.findByDisplayValue('Sodam'), 'Dadam');

    await shop.updateStore({ defaultDeliveryFee: 4000 });
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(await fetchStore(shop)).toMatchObject({ name: 'Dadam', defaultDeliveryFee: 4000 });
  });

  it.each([
    ['Offer delivery', 'Links offer pickup only', { isDeliveryEnabled: false }],
    ['Pause all links', 'No link takes orders', { areLinksPaused: true }],
  ])('toggles %s', async (label, expectedHint, expectedFields) => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/store-settings' });

    await pressControl('switch', label);
    await screen.findByText(expectedHint);

    expect(await fetchStore(shop)).toMatchObject(expectedFields);
  });

  it('changes the store language', async () => {
    const shop = await createShop({ locale: 'en' });
    await renderApp({ user: shop.owner, url: '/store-settings' });

    await pressButton('Store language');
    await pressControl('radio', '한국어');

    await waitFor(async () => expect((await fetchStore(shop)).locale).toBe('ko'));
  });

  it('disables editing offline and says why', async () => {
    const shop = await createShop();
    const app = await renderApp({ user: shop.owner, url: '/store-settings' });
    await screen.findByRole('button', { name: 'Store name' });

    await app.goOffline();

    expect(await screen.findByText('Changes here need an internet connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Store name' })).toBeDisabled();
  });
});

describe('regions', () => {
  async function fetchRegion(shop, customer) {
    const { customers } = await shop.owner.get('/customers');
    return customers.find(({ id }) => id === customer.id).region;
  }

  it('keeps the customers of a renamed region', async () => {
    const shop = await createShop();
    const customer = await shop.createCustomer({ region: '중동' });
    await renderApp({ user: shop.owner, url: '/regions' });

    await pressButton('중동');
    await fillField('Region name', '신중동');
    await pressButton('Save');
    await screen.findByRole('button', { name: '신중동' });

    expect(await fetchRegion(shop, customer)).toBe('신중동');
  });

  it('assigns an added region to a matching customer who has none', async () => {
    const shop = await createShop();
    const customer = await shop.createCustomer({ address: '부천시 심곡동 12' });
    await renderApp({ user: shop.owner, url: '/regions' });

    await pressButton('Add regions');
    await fillField('Regions', '심곡동, 춘의동');
    await pressButton('Save');
    await screen.findByRole('button', { name: '춘의동' });

    expect(await fetchRegion(shop, customer)).toBe('심곡동');
  });

  it('rejects a new name that another region has', async () => {
    const shop = await createShop({ regions: ['중동', '상동'] });
    await renderApp({ user: shop.owner, url: '/regions' });

    await pressButton('중동');
    await fillField('Region name', '상동');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('You already have this region');
  });

  it('removes a region', async () => {
    const shop = await createShop({ regions: ['중동', '상동'] });
    await renderApp({ user: shop.owner, url: '/regions' });

    await pressButton('중동');
    await pressButton('Remove');

    await waitFor(async () => expect((await fetchStore(shop)).regions).toEqual(['상동']));
  });
});

describe('the order page', () => {
  it('saves the seller details', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/seller-details' });

    await fillField('Representative', '남소담');
    await fillField('Business registration number', '1234567890');
    await fillField('Business address', '부천시 중동 1');
    await fillField('E-mail', 'sodam@example.com ');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect((await fetchStore(shop)).businessInfo).toMatchObject({ registrationNumber: '123-45-67890' });
  });

  it('saves a suggested and a picked pickup time', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/store-settings' });

    await pressButton('Pickup times');
    await pressControl('checkbox', '5:00 PM');
    await pickDateOrTime('Add another time', '09:30');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect((await fetchStore(shop)).pickupTimes).toEqual(['09:30', '17:00']);
  });

  it('saves an edited policy', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/policy?field=refundPolicy' });

    await fillField('Refund policy', 'No refunds after 6 pm.');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(await fetchStore(shop)).toMatchObject({ refundPolicy: 'No refunds after 6 pm.', terms: null });
  });
});
