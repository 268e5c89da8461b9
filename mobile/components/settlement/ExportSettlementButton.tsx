import type { DateRange } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useApiClient } from '@/lib/api/useApiClient';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useShareSpreadsheet } from '@/lib/export/useShareSpreadsheet';
import { fetchSettlement } from '@/lib/settlement/api';
import { buildSettlementSheets } from '@/lib/settlement/buildSettlementSheets';
import { showToast } from '@/lib/toast/showToast';

type ExportSettlementButtonProps = { range: DateRange };

/** Fetches the settlement itself, because the one on the screen can be outdated. */
export function ExportSettlementButton({ range }: ExportSettlementButtonProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const apiClient = useApiClient();
  const getErrorMessage = useErrorMessage();
  const shareSpreadsheet = useShareSpreadsheet();
  const { mutate: exportSettlement, isPending } = useMutation({
    mutationFn: async () => {
      const settlement = await fetchSettlement(apiClient, range);
      await shareSpreadsheet(`${t('title')}_${range.from}_${range.to}`, buildSettlementSheets(settlement));
    },
    onError: (error) => showToast(t('export.failed'), { tone: 'danger', detail: getErrorMessage(error) }),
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
