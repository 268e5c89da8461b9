import { IMPORT_FIELDS } from '@chanjang/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, EmptyState, TitledCard } from '@/components/ui';

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation('customers');

  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        tone="success"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <TitledCard title={t('import.columnsTitle')} hint={t('import.columnsHint')}>
        <View className="flex-row flex-wrap gap-1.5">
          {IMPORT_FIELDS.map((field) => (
            <Badge key={field} tone="info" label={t(`field.${field}`)} />
          ))}
        </View>
      </TitledCard>
    </>
  );
}
