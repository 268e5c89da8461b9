export const today = {
  backToToday: 'Go to today',
  noMenu: {
    title: 'No menu for this day',
    message: 'Create a menu, or copy an earlier one, to start taking orders.',
    create: 'Create',
  },
  ordering: {
    paused: 'Links paused',
    switch: 'Accept link orders',
    draft: 'Customers cannot see it yet',
    closed: 'The daily menu takes no link orders',
    pastDate: 'A past day takes no link orders',
    runningSale: 'Taking link orders until {{time}}',
    noCutoff: 'No cutoff time',
    beforeCutoff: 'Cutoff {{time}}',
    afterCutoff: 'Cutoff passed: {{time}}',
  },
  stats: {
    revenue: 'Revenue',
    outstanding: 'Outstanding {{amount}}',
    orders: 'Orders',
    new: 'New',
    inProgress: 'Active',
    completed: 'Done',
  },
  shortcut: {
    newOrder: 'New order',
    pasteOrders: 'Paste orders',
    status: 'Status',
    orders: 'Orders',
    shareLink: 'Share link',
    menu: 'Menu',
  },
  newOrders: {
    title: 'New orders',
    empty: 'No orders are waiting to be confirmed.',
  },
};
