import { COLUMN_FIELDS, toComparisonKey, type ColumnField, type ImportLayout } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionLink, Badge, Select, Switch, Text, TitledCard } from '@/components/ui';
import type { CustomerImport } from '@/lib/customerImport/useCustomerImport';

type Column = ImportLayout['columns'][number];

type ImportColumnsCardProps = { layout: ImportLayout; customerImport: CustomerImport };

/** A column that is not read always shows its first value and its picker, so that a missed balance is noticed. */
export function ImportColumnsCard({ layout, customerImport }: ImportColumnsCardProps): ReactElement {
  const { t } = useTranslation('customers');
  const { upload, result, assignColumn, setHasHeader } = customerImport;
  const [isEditRequested, setIsEditRequested] = useState(false);
  const isEditing = isEditRequested || !result || !layout.isHeaderRecognized;
  const findAssignment = (column: Column): Partial<Column> | undefined =>
    upload?.options.columns?.find(({ index }) => index === column.index);
  const hasPicker = (column: Column): boolean => isEditing || !column.field || findAssignment(column) !== undefined;
  const fieldOptions = [
    { value: 'unread' as const, label: t('import.notRead') },
    ...COLUMN_FIELDS.map((field) => ({ value: field, label: t(`field.${field}`) })),
  ];

  function renderBadge({ index, header }: Column, field: ColumnField): ReactElement {
    const fieldLabel = t(`field.${field}`);
    const label = toComparisonKey(header) === toComparisonKey(fieldLabel) ? fieldLabel : `${header} → ${fieldLabel}`;
    return <Badge key={index} tone="info" label={label} />;
  }

  function renderPicker(column: Column): ReactElement {
    const { index, header, example, field } = { ...column, ...findAssignment(column) };
    const label = header || t('import.column', { columnNumber: index + 1 });
    return (
      <View key={index} className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {example}
          </Text>
        </View>
        <Select
          variant="chip"
          label={label}
          options={fieldOptions}
          value={field ?? 'unread'}
          onChange={(value) => assignColumn({ index, field: value === 'unread' ? null : value })}
        />
      </View>
    );
  }

  return (
    <TitledCard
      title={t('import.columnsTitle')}
      trailing={
        !isEditing && (
          <ActionLink action={{ label: t('import.editColumns'), onPress: () => setIsEditRequested(true) }} />
        )
      }
    >
      {!isEditing && (
        <View className="flex-row flex-wrap gap-1.5">
          {layout.columns.map((column) => column.field && !hasPicker(column) && renderBadge(column, column.field))}
        </View>
      )}
      {layout.columns.filter(hasPicker).map(renderPicker)}
      {!layout.isHeaderRecognized && (
        <Switch
          label={t('import.hasHeader')}
          value={upload?.options.hasHeader ?? layout.hasHeader}
          onChange={setHasHeader}
        >
          <Text className="flex-1">{t('import.hasHeader')}</Text>
        </Switch>
      )}
    </TitledCard>
  );
}
