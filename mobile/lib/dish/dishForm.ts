import {
  businessDateSchema,
  dishFieldsSchema,
  formatAliasList,
  parseAliasList,
  toBusinessDate,
  type Dish,
  type SizeInput,
  type UpdateDishRequest,
} from '@chanjang/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { getCurrentTime } from '@/lib/clock/serverClock';
import { createListFieldSchema } from '@/lib/form/createListFieldSchema';
import { omitUnchanged } from '@/lib/form/omitUnchanged';

const fieldsSchema = dishFieldsSchema.extend({
  aliases: createListFieldSchema(dishFieldsSchema.shape.aliases, parseAliasList),
  taxChangeFrom: businessDateSchema.optional(),
});

/** An empty price field holds null. */
type WithEmptyPrice<Fields> = Omit<Fields, 'price'> & { price: number | null };
type DishFormInput = WithEmptyPrice<Omit<z.input<typeof fieldsSchema>, 'sizes'>> & {
  sizes: WithEmptyPrice<SizeInput>[];
};

/** A dish that is sold only in sizes has no price field. Without a price, it takes that of its first size. */
function fillHiddenPrice(input: DishFormInput): DishFormInput {
  const [firstSize] = input.sizes;
  return firstSize && !input.isSoldWithoutSize ? { ...input, price: input.price ?? firstSize.price } : input;
}

export const dishFormSchema = z.preprocess(fillHiddenPrice, fieldsSchema);
export type DishFormValues = z.infer<typeof dishFormSchema>;
export type DishFormControl = Control<DishFormInput, unknown, DishFormValues>;

function listSizeInputs({ sizes }: Dish): SizeInput[] {
  return sizes.map(({ label, price, closingQty }) => ({ label, price, closingQty }));
}

export function getDefaultValues(dish: Dish | undefined, newName = ''): DishFormInput {
  return {
    name: dish?.name ?? newName,
    price: dish?.price ?? null,
    closingQty: dish?.closingQty ?? null,
    category: dish?.category ?? '',
    description: dish?.description ?? '',
    origin: dish?.origin ?? '',
    allergens: dish?.allergens ?? [],
    isTaxExempt: dish?.isTaxExempt ?? false,
    taxChangeFrom: dish && toBusinessDate(getCurrentTime()),
    aliases: formatAliasList(dish?.aliases ?? []),
    sizes: dish ? listSizeInputs(dish) : [],
    isSoldWithoutSize: dish?.isSoldWithoutSize ?? false,
  };
}

/** Returns the fields in which `values` differs from `dish`, the dish as the form opened it. */
export function buildUpdateRequest(dish: Dish, values: DishFormValues): UpdateDishRequest {
  const initialValues = { ...dish, sizes: listSizeInputs(dish) };
  const fields = dishFieldsSchema.keyof().options;
  return {
    ...Object.fromEntries(fields.map((field) => [field, omitUnchanged(values[field], initialValues[field])])),
    taxChangeFrom: values.isTaxExempt === dish.isTaxExempt ? undefined : values.taxChangeFrom,
  };
}
