const STORAGE_KEY = 'chanjang.customer';
const FIELD_NAMES = ['name', 'phone', 'address', 'fulfilment'];

/** Field values by field name. isDeclined records that the customer cleared the checkbox. */
type StoredDetails = { values?: Record<string, unknown>; isDeclined?: boolean };

/** Access to localStorage throws where the browser blocks it. */
function readStoredDetails(): StoredDetails {
  try {
    return { ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
  } catch {
    return {};
  }
}

export function restoreDetails(form: HTMLFormElement): void {
  const { values = {}, isDeclined = false } = readStoredDetails();
  for (const input of form.querySelectorAll('input')) {
    if (input.name === 'remember') input.checked = !isDeclined;
    const value = values[input.name];
    if (typeof value !== 'string') continue;
    if (input.type === 'radio') input.checked = input.value === value;
    else input.value ||= value;
  }
}

export function saveDetails(form: HTMLFormElement): void {
  const formData = new FormData(form);
  const typedValues = Object.fromEntries([...formData].filter(([name]) => FIELD_NAMES.includes(name)));
  const details: StoredDetails = formData.has('remember')
    ? { values: { ...readStoredDetails().values, ...typedValues } }
    : { isDeclined: true };
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(details));
  } catch {
    // Storage is blocked or full. The order does not depend on it.
  }
}
