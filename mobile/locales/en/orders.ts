export const orders = {
  newOrder: 'New order',
  statusTabs: 'Order status',
  unnamedCustomer: 'Guest',
  statusAction: {
    confirmed: 'Confirm',
    ready: 'Mark ready',
    completed: 'Complete',
  },
  flag: {
    pending: 'Pending sync',
    stockConflict: 'Stock conflict',
  },
  empty: {
    title: 'No orders yet',
    message: 'Share the link, and orders appear here as they arrive.',
  },
  noMatch: {
    title: 'No matching orders',
    message: 'The day has other orders.',
    showAll: 'Show all orders',
  },
};
