import { readStoredCustomer, writeStoredCustomer } from './storage';

const FIELD_NAMES = ['name', 'phone', 'fulfilment', 'region', 'address', 'payerName', 'cashReceiptNumber'];

export function restoreDetails(form: HTMLFormElement): void {
  const { values = {}, isDeclined = false } = readStoredCustomer();
  for (const input of form.querySelectorAll('input')) {
    if (input.name === 'remember') input.checked = !isDeclined;
    const value = values[input.name];
    if (typeof value !== 'string' || value === '') continue;
    if (input.type === 'radio') input.checked = input.value === value;
    else input.value ||= value;
    input.closest('details')?.toggleAttribute('open', true);
  }
  for (const select of form.querySelectorAll('select')) {
    const option = [...select.options].find(({ value }) => value === values[select.name]);
    if (option) select.value ||= option.value;
  }
}

/** Erases everything that the browser remembers if the customer has cleared the checkbox. */
export function saveDetails(form: HTMLFormElement): void {
  const formData = new FormData(form);
  const customer = readStoredCustomer();
  const typedValues = Object.fromEntries([...formData].filter(([name]) => FIELD_NAMES.includes(name)));
  const values = { ...customer.values, ...typedValues };
  writeStoredCustomer(
    formData.has('remember') ? { values, orders: customer.orders, isAwaitingConfirmation: true } : { isDeclined: true },
  );
}
