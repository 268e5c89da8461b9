export const cashReceipts = {
  title: 'Cash receipts',
  dueCount_one: '{{count}} left',
  dueCount_other: '{{count}} left',
  hint: 'Issue each receipt in Hometax or on your card terminal, then mark it here.',
  moreOrders: '{{order}} and {{qty}} more',
  empty: {
    title: 'Nothing to issue',
    message: 'An order with a cash receipt number appears here once it is paid in cash or by transfer.',
  },
  state: {
    toIssue: 'Issue {{amount}}',
    toCancel: 'Cancel {{amount}}',
    issued: 'Issued for {{amount}}',
    none: 'Nothing to issue',
  },
  markIssued: 'Issued',
  markCancelled: 'Cancelled',
  undo: 'Undo',
  alreadyIssued: 'A receipt was already issued. For another number, cancel it in Hometax and issue it again.',
};
