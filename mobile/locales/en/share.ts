export const share = {
  title: 'Share link',
  emptyTitle: 'No link yet',
  linkChoice: 'Link to share',
  dayMenu: 'Daily menu',
  dayTitle: 'Menu for {{date}}',
  qrCode: 'QR code of the order link',
  hint: 'Paste the link into your group board or chat.\nCustomers order without an account.',
  copyFailed: 'Could not copy. Try Share instead.',
  shareFailed: 'Could not share. Try Copy instead.',
  pending: {
    badge: 'not yet synced',
    message: 'Customers will see your changes once this phone is back online.',
  },
  state: {
    draft: 'This is still a draft. Customers cannot order yet.',
    scheduled: 'Customers can order once the sale starts.',
    closed: 'Ordering is closed. Customers cannot order through this link.',
    expired: 'The closing time has passed. Customers cannot order through this link.',
  },
};
