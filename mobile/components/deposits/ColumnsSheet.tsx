import { bankColumnsSchema, type BankColumns, type BankTable } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Select, Sheet } from '@/components/ui';
import type { DepositImport } from '@/lib/deposit/useDepositImport';
import { joinDetails } from '@/lib/text/joinDetails';

const REQUIRED_FIELDS = ['date', 'amount', 'payer'] as const;
const OPTIONAL_FIELDS = ['time', 'direction', 'balance'] as const;

type AssignableField = (typeof REQUIRED_FIELDS | typeof OPTIONAL_FIELDS)[number];

type ColumnsSheetProps = { table: BankTable; depositImport: DepositImport; onSubmit: (columns: BankColumns) => void };

export function ColumnsSheet({ table, depositImport, onSubmit }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation('deposits');
  const [columns, setColumns] = useState(table.columns);
  const completeColumns = bankColumnsSchema.safeParse(columns).data;
  const options = table.headers.map(({ index, header, example }) => ({
    value: String(index),
    label: joinDetails([header, example]),
  }));

  function renderField(field: AssignableField, isOptional: boolean): ReactElement {
    return (
      <Select
        key={field}
        label={t(`columns.${field}`)}
        isOptional={isOptional}
        options={isOptional ? [{ value: null, label: t('columns.none') }, ...options] : options}
        value={columns[field]?.toString() ?? null}
        onChange={(value) => setColumns({ ...columns, [field]: value === null ? undefined : Number(value) })}
      />
    );
  }

  return (
    <Sheet title={t('columns.title')} subtitle={t('columns.hint')} onClose={depositImport.closeQuestion}>
      {REQUIRED_FIELDS.map((field) => renderField(field, false))}
      {OPTIONAL_FIELDS.map((field) => renderField(field, true))}
      <ErrorNotice error={depositImport.error} />
      <Button
        label={t('import.submit')}
        isLoading={depositImport.isPending}
        disabled={!completeColumns}
        onPress={() => completeColumns && onSubmit(completeColumns)}
      />
    </Sheet>
  );
}
