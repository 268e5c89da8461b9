export const orders = {
  newOrder: 'New order',
  statusTabs: 'Order status',
  moreLines: '+{{count}} more',
  unnamedCustomer: 'Guest',
  removedCustomer: 'Deleted customer',
  statusAction: {
    confirmed: 'Confirm',
    ready: 'Mark ready',
    completed: 'Complete',
  },
  search: { label: 'Search orders', placeholder: 'Number, name, phone, memo' },
  filter: { fulfilment: 'Fulfilment', region: 'Region', source: 'Source' },
  selection: {
    cancel: 'Cancel',
    cancelLabel: 'Cancel the selected orders',
    start: 'Select orders',
    end: 'Close selection',
    title: '{{count}} selected',
    hidden: 'includes {{count}} not in this list',
  },
  result: {
    confirmed: 'Confirmed {{orders}}',
    ready: 'Marked {{orders}} ready',
    completed: 'Completed {{orders}}',
    cancelled: '{{orders}} cancelled',
    rejected: 'Could not update {{numbers}}',
  },
  alert: { burst: '{{count}} new orders' },
  flag: {
    customerMismatch: 'Check customer',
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
