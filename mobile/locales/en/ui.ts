export const ui = {
  loading: 'Loading',
  wonUnit: 'won',
  digitsOnly: 'Enter a whole number, in digits only.',
  clearField: 'Clear {{label}}',
  tabWithCount: '{{label}}, {{badgeCount}} new',
  stepper: { decrease: 'Decrease {{label}}', increase: 'Increase {{label}}', value: '{{label}}: {{value}}' },
  date: { choose: 'Choose a date', previous: 'Previous day', next: 'Next day' },
  time: { choose: 'Choose a time' },
  loadError: { title: 'Could not load this', message: 'Check your connection and try again.' },
  crash: { title: 'Something went wrong', message: 'This screen could not be shown. What you saved is safe.' },
  notFound: { title: 'Screen not found', message: 'The link may be out of date.', action: 'Go to Today' },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
