/** Returns the controls and actions of the order page in English. The default item is that of the shop fixture. */
export function createOrderPage(page) {
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const getQtyField = (itemName = 'Japchae') => getField(`Quantity of ${itemName}`);
  const openLink = ({ linkToken }) => page.goto(`/order/${linkToken}`);

  async function fillDetails({ name = 'Kim', phone = '010-1234-5678' } = {}) {
    await getField('Name').fill(name);
    await getField('Phone').fill(phone);
  }

  return {
    alert: page.getByRole('alert'),
    title: page.getByRole('heading', { level: 1 }),
    total: page.getByRole('status', { name: 'Total' }),
    getField,
    getQtyField,
    openLink,
    fillDetails,
    addItem: (itemName = 'Japchae') => page.getByRole('button', { name: `Add one ${itemName}` }).tap(),
    removeItem: (itemName = 'Japchae') => page.getByRole('button', { name: `Remove one ${itemName}` }).tap(),

    /** Opens the link of a menu, sale or store and fills in a pickup order. */
    async fillOrder(linkOwner, { qty = '1', ...details } = {}) {
      await openLink(linkOwner);
      await getQtyField().fill(qty);
      await fillDetails(details);
    },

    async chooseDelivery(address = '중동 12') {
      await page.getByRole('radio', { name: 'Delivery' }).check();
      await getField('Address').fill(address);
    },

    async submitOrder(buttonName = 'Place order') {
      await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: buttonName }).tap()]);
    },
  };
}
