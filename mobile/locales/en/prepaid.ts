export const prepaid = {
  topUp: 'Top up',
  summary: 'Balance {{balance}} · {{name}}',
  amount: 'Amount received',
  bonus: 'Bonus',
  bonusHint: 'Added to the balance free of charge.',
  method: 'Payment method',
  newBalance: 'New balance',
  submit: 'Add to balance',
  saved: 'Added {{amount}} to the balance',
};
