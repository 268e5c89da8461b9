/** Printed in the store's language, without interpolation. */
export const slip = {
  mark: { reprint: 'REPRINT', changed: 'REPRINT - CHANGED', cancelled: 'CANCELLED' },
  amountPaid: 'Received',
  memo: 'Memo',
  test: { title: 'Test slip', question: 'Is the Korean line readable?\nAnswer in the app.' },
};
