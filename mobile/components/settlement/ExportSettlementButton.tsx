import type { Settlement } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useShareSpreadsheet } from '@/lib/export/useShareSpreadsheet';
import { buildSettlementSheets } from '@/lib/settlement/buildSettlementSheets';
import { showToast } from '@/lib/toast/showToast';

type ExportSettlementButtonProps = { settlement: Settlement };

export function ExportSettlementButton({ settlement }: ExportSettlementButtonProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const shareSpreadsheet = useShareSpreadsheet();
  const { mutate: exportSettlement, isPending } = useMutation({
    mutationFn: () =>
      shareSpreadsheet(`${t('title')}_${settlement.from}_${settlement.to}`, buildSettlementSheets(settlement)),
    onError: () => showToast(t('export.failed'), { tone: 'danger' }),
  });

  return (
    <Button
      label={t('common:action.export')}
      icon={Download}
      variant="tinted"
      size="small"
      isLoading={isPending}
      onPress={exportSettlement}
    />
  );
}
