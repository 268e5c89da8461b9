import {
  appendToNote,
  applyCustomerEdit,
  findRegionByName,
  formatOtherPhone,
  LIMITS,
  listPhones,
  toComparisonKey,
  toPhoneFields,
  type Customer,
  type Store,
} from '@chanjang/core';
import { listNameKeys, type RowValues } from './importRow';

/** The values of a row that are to be applied. A null name leaves the stored one. */
type RowEdit = Omit<RowValues, 'name'> & { name: string | null };

/** Omits each value that an earlier import already had, so that it cannot revert an edit made in the app since. */
export function omitImportedValues(row: RowValues, importedRows: RowValues[]): RowEdit {
  const omitImported = (field: 'name' | 'phone' | 'region' | 'address' | 'note'): string | null =>
    importedRows.some((imported) => imported[field] === row[field]) ? null : row[field];
  const importedPhones = importedRows.flatMap(listPhones);
  const importedAliases = importedRows.flatMap(({ aliases }) => aliases);
  return {
    name: omitImported('name'),
    phone: omitImported('phone'),
    otherPhones: row.otherPhones.filter((phone) => !importedPhones.includes(phone)),
    aliases: row.aliases.filter((alias) => !importedAliases.includes(alias)),
    region: omitImported('region'),
    address: omitImported('address'),
    note: omitImported('note'),
  };
}

/** Leaves the values that fill an empty field of `customer`, and the note, which is appended. */
export function omitFilledFields(edit: RowEdit, customer: Customer): RowEdit {
  const omitFilled = (field: 'phone' | 'region' | 'address'): string | null =>
    customer[field] === null ? edit[field] : null;
  return {
    name: null,
    phone: omitFilled('phone'),
    otherPhones: [],
    aliases: [],
    region: omitFilled('region'),
    address: omitFilled('address'),
    note: edit.note,
  };
}

/** A new name replaces the stored one, which becomes an alias. A name that the customer already has changes nothing. */
function combineNames(customer: Customer, edit: RowEdit): Pick<Customer, 'name' | 'aliases'> {
  const storedKeys = listNameKeys(customer);
  const isNew = (name: string): boolean => !storedKeys.includes(toComparisonKey(name));
  return {
    name: edit.name !== null && isNew(edit.name) ? edit.name : customer.name,
    aliases: [...customer.aliases, customer.name, ...edit.aliases.filter(isNew)],
  };
}

/**
 * Returns `customer` with the values of `edit`. A phone number identifies one customer, so a second number that is in
 * `assignedPhones` goes into the note, as does one beyond the limit.
 */
export function applyRow(customer: Customer, edit: RowEdit, store: Store, assignedPhones: Set<string>): Customer {
  const unassignedPhones = edit.otherPhones.filter((phone) => !assignedPhones.has(phone));
  const newPhones = listPhones({ phone: edit.phone, otherPhones: unassignedPhones });
  const phones = [...new Set([...listPhones(customer), ...newPhones])].slice(0, 1 + LIMITS.otherPhonesPerCustomer);
  const phoneLines = listPhones(edit)
    .filter((phone) => !phones.includes(phone))
    .map((phone) => formatOtherPhone(phone, store.locale));

  return applyCustomerEdit(
    customer,
    {
      ...combineNames(customer, edit),
      ...toPhoneFields(phones),
      region: findRegionByName(edit.region, store.regions) ?? edit.region ?? undefined,
      address: edit.address ?? undefined,
      note: appendToNote(customer.note, [edit.note, ...phoneLines]),
    },
    store.regions,
  );
}
