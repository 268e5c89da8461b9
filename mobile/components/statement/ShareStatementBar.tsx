import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useShareSpreadsheet } from '@/lib/export/useShareSpreadsheet';
import { useTextActions } from '@/lib/services/useTextActions';
import { buildStatementSheet } from '@/lib/statement/buildStatementSheet';
import { formatStatement } from '@/lib/statement/formatStatement';
import type { StatementDocument } from '@/lib/statement/statementRows';
import { showToast } from '@/lib/toast/showToast';

type ShareStatementBarProps = { document: StatementDocument };

export function ShareStatementBar({ document }: ShareStatementBarProps): ReactElement {
  const { t } = useTranslation(['statement', 'share']);
  const { shareText } = useTextActions();
  const shareSpreadsheet = useShareSpreadsheet();
  const { mutate: shareFile, isPending } = useMutation({
    mutationFn() {
      const { customerName, range } = document;
      const sheet = buildStatementSheet(document);
      return shareSpreadsheet(`${sheet.name}_${customerName}_${range.from}_${range.to}`, [sheet]);
    },
    onError: () => showToast(t('share:shareFailed'), { tone: 'danger' }),
  });

  return (
    <View className="flex-row gap-2">
      <Button label={t('shareFile')} variant="secondary" className="flex-1" isLoading={isPending} onPress={shareFile} />
      <Button label={t('shareText')} className="flex-1" onPress={() => shareText(formatStatement(document))} />
    </View>
  );
}
