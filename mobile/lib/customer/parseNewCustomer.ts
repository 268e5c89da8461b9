import { isValidPhone, splitCustomerQuery } from '@chanjang/core';

/** Returns the fields of a new customer from the text of a search. Either can be empty. */
export function parseNewCustomer(query: string): { name: string; phone: string } {
  const { name, phone } = splitCustomerQuery(query);
  // A few digits are not a phone number, but shops keep them in the nickname: "민지맘 5678".
  return isValidPhone(phone) ? { name, phone } : { name: name && query.trim(), phone: '' };
}
