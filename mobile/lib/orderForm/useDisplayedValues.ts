import { isSameField, listOrderEdits, toDisplayedValue, type DisplayedValue } from '@chanjang/core';
import { useState } from 'react';

import type { ResolvedOrderForm } from './resolveOrderForm';

/**
 * Returns, for each edited field, the value that the order had when the user first changed it. From then on the user's
 * input hides what another device saves in that field.
 */
export function useDisplayedValues({ order, preview }: ResolvedOrderForm): DisplayedValue[] {
  const [previousValues, setPreviousValues] = useState<DisplayedValue[]>([]);
  const edits = order ? listOrderEdits(order, preview) : [];
  const values = edits.map(
    (edit) => previousValues.find((value) => isSameField(value, edit)) ?? toDisplayedValue(edit),
  );

  const isUnchanged =
    values.length === previousValues.length && values.every((value) => previousValues.includes(value));
  if (!isUnchanged) setPreviousValues(values);
  return values;
}
