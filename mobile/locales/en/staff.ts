export const staff = {
  title: 'Staff',
  empty: { title: 'No staff yet', message: 'Send an invite code, and your staff can take orders on their own phones.' },
  invite: {
    title: 'Invite codes',
    explanation: 'Each code lets one person join.',
    create: 'Create invite code',
    created: 'Invite code created',
    expiry: 'Valid until {{expiry}}',
    message:
      'Join {{storeName}} on Chanjang. Sign in to the app, choose "Join a store" and enter this code by {{expiry}}:\n{{code}}',
    revoke: 'Revoke',
    revokeCode: 'Revoke {{code}}',
    revokeTitle: 'Revoke {{code}}?',
    revokeMessage: 'Nobody will be able to join with this code.',
  },
  member: {
    title: 'Members',
    remove: 'Remove',
    removeName: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose access at once, and changes still pending on their phone will not be sent. Orders that they entered stay.',
  },
};
