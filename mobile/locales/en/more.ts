export const more = {
  profile: 'Account: {{name}}',
  version: 'Chanjang {{version}}',
  group: { dailyWork: 'Daily work', business: 'Customers and money', store: 'Store', device: 'This phone' },
  link: {
    packingList: { label: 'Packing list', hint: 'Item totals for the kitchen' },
    deliveryList: { label: 'Delivery list', hint: 'Deliveries by region' },
    sales: { label: 'Sales', hint: 'Clearance and special offers' },
    customers: { label: 'Customers', hint: 'Order history and prepaid balances' },
    settlement: { label: 'Settlement', hint: 'Revenue and money received' },
    unpaid: { label: 'Unpaid', hint: 'Money still to collect' },
    storeSettings: { label: 'Store settings', hint: 'Details, delivery and notifications' },
    staff: { label: 'Staff', hint: 'Invite and remove staff' },
    printer: { label: 'Printer', hint: 'Bluetooth printer for order slips' },
    pendingChanges: { label: 'Pending changes', hint: 'Changes not yet synced' },
  },
  alerts: {
    message_one: '{{count}} order notification was not sent.',
    message_other: '{{count}} order notifications were not sent.',
    review: 'Review and resend',
  },
  orderSound: { label: 'New order sound', hint: 'While the app is open' },
  language: { label: 'App language', device: 'Automatic' },
};
