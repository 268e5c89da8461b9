import {
  addCalendarDays,
  compareLines,
  findDishItem,
  isCustomerAddress,
  standingOrderFieldsSchema,
  standingOrderSchema,
  withReason,
  type Customer,
  type FindDish,
  type MenuItem,
  type Order,
} from '@chanjang/core';
import type { z } from 'zod';

import { omitUnchanged } from '@/lib/form/omitUnchanged';

const fieldsSchema = standingOrderFieldsSchema
  .omit({ skippedDates: true })
  .required()
  .extend({ lines: standingOrderSchema.shape.lines.refine((lines) => lines.length > 0, withReason('linesRequired')) });
export type StandingOrderValues = z.infer<typeof fieldsSchema>;

export function createFormSchema(customer: Customer): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ startsOn, endsOn }) => endsOn === null || endsOn >= startsOn, withReason('rangeReversed', 'endsOn'))
    .refine(
      ({ fulfilment, address }) => fulfilment === 'pickup' || Boolean(address ?? customer.address),
      withReason('addressRequired', 'address'),
    );
}

export function getDefaultValues(customer: Customer, today: string): StandingOrderValues {
  return {
    weekdays: [1, 2, 3, 4, 5],
    startsOn: addCalendarDays(today, 1),
    endsOn: null,
    skipsHolidays: true,
    source: 'phone',
    fulfilment: customer.address ? 'delivery' : 'pickup',
    address: null,
    deliveryFee: null,
    requestedTime: null,
    memo: null,
    cashReceiptNumber: null,
    lines: [],
  };
}

type RepeatOptions = { customer: Customer; menuItems: MenuItem[]; findDish: FindDish; today: string };

/** Starts after the date of `order`, so that it is not ordered twice. Omits a line whose item is not in the catalog. */
export function getRepeatValues(
  order: Order,
  { customer, menuItems, findDish, today }: RepeatOptions,
): StandingOrderValues {
  const { businessDate, source, fulfilment, address, requestedTime, memo, cashReceiptNumber } = order;
  const defaultValues = getDefaultValues(customer, businessDate > today ? businessDate : today);
  const lines = order.lines.flatMap(({ menuItemId, qty, customUnitPrice, note }) => {
    const dishItem = findDishItem(findDish, menuItems.find(({ id }) => id === menuItemId) ?? {});
    return dishItem ? { dishId: dishItem.dishId, sizeLabel: dishItem.sizeLabel, qty, customUnitPrice, note } : [];
  });
  return {
    ...defaultValues,
    source: source === 'link' ? defaultValues.source : source,
    fulfilment,
    address: isCustomerAddress(address, customer) ? null : address,
    deliveryFee: order.isDeliveryFeeManual ? order.deliveryFee : null,
    requestedTime,
    memo,
    cashReceiptNumber,
    lines,
  };
}

export function getChangedValues(
  values: StandingOrderValues,
  initialValues: StandingOrderValues,
): Partial<StandingOrderValues> {
  const fields = fieldsSchema.keyof().exclude(['lines']).options;
  const { changedLines, removedLines } = compareLines(initialValues.lines, values.lines);
  return {
    ...Object.fromEntries(fields.map((field) => [field, omitUnchanged(values[field], initialValues[field])])),
    lines: changedLines.length > 0 || removedLines.length > 0 ? values.lines : undefined,
  };
}
