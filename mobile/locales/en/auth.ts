export const auth = {
  tagline: 'Every order in one place',
  email: {
    title: 'Sign in',
    message: 'We will e-mail you a 6-digit code. New here? Start the same way.',
    label: 'E-mail',
    submit: 'Send code',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent it to {{email}}. It is valid for 10 minutes.',
    label: 'Code',
    submit: 'Sign in',
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'We sent a new code',
    changeEmail: 'Change e-mail',
  },
  store: {
    title: 'Get started',
    mode: { create: 'New store', join: 'Join a store' },
    message: 'You are signed in as {{email}}.',
    name: 'Store name',
    nameHint: 'Customers see this on your order page.',
    submit: 'Create store',
  },
  join: { code: 'Invite code', codeHint: 'The 6-character code from your store owner.', submit: 'Join store' },
  passkey: {
    signIn: 'Sign in with a passkey',
    error: {
      noPasskey: 'This phone has no Chanjang passkey. Sign in by e-mail, then add one under More.',
      alreadyRegistered: 'This phone already has a passkey for your account.',
      biometricsDisabled: 'Turn on Face ID or Touch ID to use a passkey.',
      unknown: 'The passkey did not work. Try again, or use an e-mail code to sign in.',
    },
  },
  regions: {
    label: 'Regions',
    placeholder: 'Jung-dong, Sang-dong',
    hint: 'Neighbourhoods or apartment complexes that you deliver to. Orders and customers are grouped by them.',
    add: 'Add region',
    remove: 'Remove {{region}}',
  },
  signOut: {
    action: 'Sign out',
    title_one: 'Sign out with {{count}} change pending?',
    title_other: 'Sign out with {{count}} changes pending?',
    message: 'Pending changes stay on this phone and are sent only when you sign in here again.',
  },
  restoreError: {
    title: 'Could not open your saved data',
    message: 'Nothing was deleted. Check that the phone has free space, then try again.',
  },
};
