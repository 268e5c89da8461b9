import {
  formatAliasList,
  formatPhoneList,
  listPhones,
  PROFILE_FIELDS,
  type Customer,
  type ImportFieldChange,
} from '@chanjang/core';

function formatField(customer: Customer, field: ImportFieldChange['field']): string | null {
  if (field === 'phone') return formatPhoneList(listPhones(customer)) || null;
  if (field === 'aliases') return formatAliasList(customer.aliases) || null;
  return customer[field];
}

export function listFieldChanges(before: Customer, after: Customer): ImportFieldChange[] {
  if (before === after) return [];
  const fields = PROFILE_FIELDS.map((field) => ({
    field,
    from: formatField(before, field),
    to: formatField(after, field),
  }));
  return fields.filter(({ from, to }) => from !== to);
}
