import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, TextField } from '@/components/ui';
import type { DishFormControl } from '@/lib/dish/dishForm';
import { useDishCategories } from '@/lib/dish/hooks';

type CategoryFieldProps = { control: DishFormControl };

export function CategoryField({ control }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('dishes');
  const options = useDishCategories().map((category) => ({ value: category, label: category }));
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View className="gap-1">
      <TextField
        label={t('field.category')}
        placeholder={t('field.categoryPlaceholder')}
        value={field.value ?? ''}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        autoCorrect={false}
        isOptional
      />
      {options.length > 0 && (
        <ChipGroup
          label={t('categories.title')}
          options={options}
          value={field.value ?? null}
          onChange={field.onChange}
          isScrollable
        />
      )}
    </View>
  );
}
