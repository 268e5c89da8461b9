export const account = {
  title: 'Account',
  displayName: { label: 'Your name', hint: 'Your team sees this in order history.' },
  passkeys: {
    title: 'Passkeys',
    add: 'Add a passkey',
    addHint: 'Sign in with your face or fingerprint',
    createdAt: 'Added {{time}}',
    loadError: 'Could not load your passkeys',
    remove: 'Remove passkey {{name}}',
    removeTitle: 'Remove the passkey {{name}}?',
    removeMessage: 'You can still sign in with an e-mail code.',
  },
  discard: {
    action: 'Discard this store',
    hint: 'Created by mistake? Discard it to join another store.',
    title: 'Discard {{storeName}}?',
    message: 'Its menus, customers and links are deleted, and its staff are signed out. Your account stays.',
  },
  deletion: {
    title: 'Delete account',
    ownerHint: 'Also deletes your store',
    warning: 'This cannot be undone',
    effect: {
      owner:
        'Your store is deleted with all its orders, customers and prepaid balances. Order links stop working, and your staff are signed out. Export what you need first.',
      staff:
        'You leave the store, and changes still pending on this phone are discarded. Orders that you entered stay with the store.',
      withoutStore: 'Your e-mail address and passkeys are deleted.',
    },
    storeName: 'Type "{{storeName}}" to confirm',
    submit: 'Delete my account',
    submitWithStore: 'Delete my account and store',
    completed: 'Your account was deleted',
  },
};
