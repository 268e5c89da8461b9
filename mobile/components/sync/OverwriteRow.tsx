import type { EditValue, FieldEdit } from '@chanjang/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox, Text } from '@/components/ui';
import { formatFieldLabel, formatFieldValue } from '@/lib/pendingChanges/describeEdit';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';

/** Without onSelect, the row has no checkbox. laterValue is set when the field was edited again. */
type OverwriteRowProps = {
  edit: FieldEdit;
  laterValue?: EditValue;
  isSelected: boolean;
  onSelect?: (isSelected: boolean) => void;
};

export function OverwriteRow({ edit, laterValue, isSelected, onSelect }: OverwriteRowProps): ReactElement {
  const context = useDescriptionContext();
  const { t } = context;
  const label = formatFieldLabel(edit, context);

  return (
    <View className="flex-row items-center gap-1 border-t border-border pt-3">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyStrong">
          {t('conflict.overwrittenValue', { value: formatFieldValue(edit.field, edit.from, context) })}
        </Text>
        <Text>{t('conflict.savedValue', { value: formatFieldValue(edit.field, edit.to, context) })}</Text>
        {laterValue !== undefined && (
          <Text variant="bodyStrong" color="warning">
            {t('conflict.laterValue', { value: formatFieldValue(edit.field, laterValue, context) })}
          </Text>
        )}
      </View>
      {onSelect && (
        <Checkbox isLabelHidden label={`${t('conflict.restore')}: ${label}`} value={isSelected} onChange={onSelect} />
      )}
    </View>
  );
}
