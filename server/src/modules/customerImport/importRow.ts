import { hash } from 'node:crypto';
import { toComparisonKey, type Customer } from '@chanjang/core';

/** null stands for an empty cell, which leaves the field of an existing customer unchanged. */
export type RowValues = Pick<Customer, 'name' | 'phone' | 'otherPhones' | 'aliases' | 'region' | 'address' | 'note'>;

export type ImportRow = RowValues & { rowNumber: number; prepaidBalance: number };

/** Links a row of an earlier import to its customer. `values` is null once that customer has been deleted. */
export type ImportRecord = { rowKey: string; customerId: string; values: RowValues | null };

type AddressFields = Pick<Customer, 'address'>;

export function getAddressKey({ address }: AddressFields): string {
  return toComparisonKey(address ?? '');
}

export function hasDifferentAddress(left: AddressFields, right: AddressFields): boolean {
  return left.address !== null && right.address !== null && getAddressKey(left) !== getAddressKey(right);
}

/** Identifies a row across imports. Stored keys depend on this definition. */
export function getRowKey(storeId: string, row: ImportRow): string {
  const identity = [storeId, toComparisonKey(row.name), row.phone ?? getAddressKey(row)];
  return hash('sha256', JSON.stringify(identity), 'base64url');
}

export function listNameKeys({ name, aliases }: RowValues): string[] {
  return [name, ...aliases].map(toComparisonKey);
}
