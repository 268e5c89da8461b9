import { formatNumber, type Customer } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Notice, Sheet, Spinner } from '@/components/ui';
import { useToday } from '@/lib/day/useToday';
import { buildCustomerSheet, formatCustomerList } from '@/lib/export/customerExport';
import { useShareSpreadsheet } from '@/lib/export/useShareSpreadsheet';
import { useServices } from '@/lib/services/ServicesProvider';

const FORMATS = [
  { format: 'spreadsheet', icon: FileSpreadsheet, tone: 'success' },
  { format: 'text', icon: FileText, tone: 'info' },
] as const;

type ExportSheetProps = { customers: Customer[]; region: string | null; onClose: () => void };

export function ExportSheet({ customers, region, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('customers');
  const { shareFile } = useServices();
  const shareSpreadsheet = useShareSpreadsheet();
  const fileName = [t('title'), region, useToday()].filter(Boolean).join('_');
  const countText = t('count', { count: customers.length, qty: formatNumber(customers.length) });

  const exportMutation = useMutation({
    mutationFn: (format: 'spreadsheet' | 'text') =>
      format === 'spreadsheet'
        ? shareSpreadsheet(fileName, [buildCustomerSheet(customers)])
        : shareFile({ name: `${fileName}.txt`, mimeType: 'text/plain', content: formatCustomerList(customers) }),
    onSuccess: onClose,
  });

  return (
    <Sheet title={t('export.title')} subtitle={`${region ?? t('allRegions')} · ${countText}`} onClose={onClose}>
      <ListGroup>
        {FORMATS.map(({ format, icon, tone }) => (
          <ListRow
            key={format}
            icon={icon}
            tone={tone}
            label={t(`export.${format}`)}
            hint={t(`export.${format}Hint`)}
            trailing={exportMutation.isPending && exportMutation.variables === format && <Spinner />}
            disabled={exportMutation.isPending}
            onPress={() => exportMutation.mutate(format)}
          />
        ))}
      </ListGroup>
      {exportMutation.isError && <Notice tone="danger" message={t('export.failed')} />}
    </Sheet>
  );
}
