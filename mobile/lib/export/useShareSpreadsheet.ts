import { XLSX_MIME_TYPE } from '@chanjang/core';

import { useServices } from '@/lib/services/ServicesProvider';

import { buildSpreadsheet, type SpreadsheetSheet } from './buildSpreadsheet';

/** Returns a function that opens the share sheet with an .xlsx file. The extension of `fileName` is optional. */
export function useShareSpreadsheet(): (fileName: string, sheets: SpreadsheetSheet[]) => Promise<void> {
  const { shareFile } = useServices();

  return async (fileName, sheets) => {
    const name = fileName.endsWith('.xlsx') ? fileName : `${fileName}.xlsx`;
    await shareFile({ name, mimeType: XLSX_MIME_TYPE, content: buildSpreadsheet(sheets) });
  };
}
