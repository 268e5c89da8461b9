import { z } from 'zod';
import { editEventSchema, listFieldEdits, type DisplayedValue, type FieldEdit } from '../edit/fieldEdits';
import { customerSchema, type Customer, type UpdateCustomerRequest } from './schemas';

export type EditableCustomerField = keyof UpdateCustomerRequest & keyof Customer;

export const editedCustomerSchema = customerSchema.extend({
  editEvents: z.array(editEventSchema).describe('The latest edit of each field'),
});
export type EditedCustomer = z.infer<typeof editedCustomerSchema>;

function listRequestedFields(request: Partial<Customer>): (keyof Customer)[] {
  return customerSchema.keyof().options.filter((field) => request[field] !== undefined);
}

/** Covers the fields that `request` sets, and neither a derived region nor an added alias. */
export function listCustomerEdits(before: Customer, after: Customer, request: UpdateCustomerRequest): FieldEdit[] {
  return listFieldEdits(listRequestedFields(request), before, after);
}

export function listDisplayedCustomerValues(customer: Customer, request: UpdateCustomerRequest): DisplayedValue[] {
  return listRequestedFields(request).map((field) => ({ field, from: customer[field] }));
}
