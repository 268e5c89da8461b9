import { ALLERGEN_NAMES, ALLERGENS, type Allergen } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Field } from '@/components/ui';
import type { DishFormControl } from '@/lib/dish/dishForm';
import { useLocale } from '@/lib/i18n/useLocale';

type AllergensFieldProps = { control: DishFormControl };

export function AllergensField({ control }: AllergensFieldProps): ReactElement {
  const { t } = useTranslation('dishes');
  const locale = useLocale();
  const { field } = useController({ control, name: 'allergens' });
  const selectedAllergens = new Set(field.value);

  function toggleAllergen(toggledAllergen: Allergen): void {
    field.onChange(
      ALLERGENS.filter((allergen) =>
        allergen === toggledAllergen ? !selectedAllergens.has(allergen) : selectedAllergens.has(allergen),
      ),
    );
  }

  return (
    <Field label={t('field.allergens')} isOptional>
      <ChipRow>
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={ALLERGEN_NAMES[allergen][locale]}
            isSelected={selectedAllergens.has(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
