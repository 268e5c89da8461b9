import { useServices } from '@/lib/services/ServicesProvider';

import { buildSpreadsheet, type SpreadsheetSheet } from './buildSpreadsheet';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns a function that opens the share sheet with an .xlsx file. The extension of `fileName` is optional. */
export function useShareSpreadsheet(): (fileName: string, sheets: SpreadsheetSheet[]) => Promise<void> {
  const { shareFile } = useServices();

  return async (fileName, sheets) => {
    const name = fileName.endsWith('.xlsx') ? fileName : `${fileName}.xlsx`;
    await shareFile({ name, mimeType: XLSX_MIME_TYPE, content: buildSpreadsheet(sheets) });
  };
}
