import { XLSX_MIME_TYPE, type DateRange } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiClient } from '@/lib/api/useApiClient';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { useServices } from '@/lib/services/ServicesProvider';
import { showToast } from '@/lib/toast/showToast';

import { fetchSettlementExport } from './api';

type SettlementExport = {
  startExport: (range: DateRange) => void;
  cancelExport: () => void;
  isExporting: boolean;
  /** The server sends the file while it writes it, so the total is unknown. */
  receivedByteCount: number;
};

/** Downloads the workbook of a range and opens the share sheet with it. Unmounting cancels the download. */
export function useSettlementExport(): SettlementExport {
  const { t } = useTranslation('settlement');
  const apiClient = useApiClient();
  const getErrorMessage = useErrorMessage();
  const { shareFile } = useServices();
  const abortControllerRef = useRef<AbortController>(null);
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  async function exportSettlement(range: DateRange): Promise<void> {
    abortControllerRef.current = new AbortController();
    setReceivedByteCount(0);
    const content = await fetchSettlementExport(apiClient, range, {
      signal: abortControllerRef.current.signal,
      onDownloadProgress: ({ loaded }) => setReceivedByteCount(loaded),
    });
    await shareFile({ name: `${t('title')}_${range.from}_${range.to}.xlsx`, mimeType: XLSX_MIME_TYPE, content });
  }

  const { mutate: startExport, isPending: isExporting } = useMutation({
    mutationFn: exportSettlement,
    onError(error) {
      if (!isCancel(error)) showToast(t('export.failed'), { tone: 'danger', detail: getErrorMessage(error) });
    },
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return { startExport, cancelExport: () => abortControllerRef.current?.abort(), isExporting, receivedByteCount };
}
