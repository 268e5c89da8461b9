import { deduplicateRegions, findRegionByName } from '@chanjang/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, Field, TextField } from '@/components/ui';
import type { FormBinding } from '@/lib/form/types';

/** Returns the comma-separated names in `text` that are not among existingRegions. */
function parseNewRegions(text: string, existingRegions: string[]): string[] {
  const names = text.split(/[,，\n]/).map((name) => name.trim());
  return deduplicateRegions(names).filter((name) => name !== '' && !findRegionByName(name, existingRegions));
}

/** Edits a string[] of regions. The value includes what is still in the input, so Add is not needed before saving. */
export function FormRegionsField<Values extends FieldValues, Output>({
  control,
  name,
  isLabelHidden,
}: FormBinding<Values, Output> & { isLabelHidden?: boolean }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { field, fieldState } = useController({ control, name });
  const [draft, setDraft] = useState<{ text: string; regions: string[] }>({ text: '', regions: [] });

  const regions: string[] = field.value;
  const addedRegions = regions.filter((region) => !draft.regions.includes(region));
  // The error of a single region arrives in a sparse array.
  const error = [fieldState.error].flat().find(Boolean);

  function changeDraft(text: string): void {
    const draftRegions = parseNewRegions(text, addedRegions);
    setDraft({ text, regions: draftRegions });
    field.onChange([...addedRegions, ...draftRegions]);
  }

  function commitDraft(): void {
    setDraft({ text: '', regions: [] });
  }

  return (
    <Field
      label={t('regions.label')}
      isLabelHidden={isLabelHidden}
      isOptional
      hint={t('regions.hint')}
      error={error?.message}
    >
      <View className="flex-row gap-2">
        <TextField
          label={t('regions.label')}
          isLabelHidden
          className="flex-1"
          placeholder={t('regions.placeholder')}
          value={draft.text}
          onChangeText={changeDraft}
          submitBehavior="submit"
          onSubmitEditing={commitDraft}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('common:action.add')}
          accessibilityLabel={t('regions.add')}
          onPress={commitDraft}
        />
      </View>
      {addedRegions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {addedRegions.map((region) => (
            <Chip
              key={region}
              label={region}
              trailingIcon={X}
              accessibilityLabel={t('regions.remove', { region })}
              onPress={() => field.onChange(regions.filter((other) => other !== region))}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
