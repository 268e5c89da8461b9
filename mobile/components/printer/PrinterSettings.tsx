import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, ListRow, SegmentedControl } from '@/components/ui';
import type { Printer } from '@/lib/printer/printerStorage';
import { OUTPUT_MODES, PAPER_WIDTHS } from '@/lib/slip/types';

const PAPER_WIDTH_OPTIONS = PAPER_WIDTHS.map((width) => ({ value: String(width), label: `${width} mm` }));

type PrinterSettingsProps = { printer: Printer; onChange: (printer: Printer | null) => void };

export function PrinterSettings({ printer, onChange }: PrinterSettingsProps): ReactElement {
  const { t } = useTranslation('printer');

  return (
    <>
      <Card isPadded={false} className="py-1">
        <ListRow
          label={printer.name}
          hint={t('paired')}
          icon={PrinterCheck}
          tone="success"
          trailing={<Button label={t('forget')} variant="secondary" size="small" onPress={() => onChange(null)} />}
        />
      </Card>
      <Card className="gap-4">
        <Field label={t('paperWidth')}>
          <SegmentedControl
            label={t('paperWidth')}
            options={PAPER_WIDTH_OPTIONS}
            value={String(printer.paperWidth)}
            onChange={(width) => onChange({ ...printer, paperWidth: width === '80' ? 80 : 58 })}
          />
        </Field>
        <Field label={t('outputMode.label')} hint={t(`outputMode.hint.${printer.outputMode}`)}>
          <SegmentedControl
            label={t('outputMode.label')}
            options={OUTPUT_MODES.map((mode) => ({ value: mode, label: t(`outputMode.${mode}`) }))}
            value={printer.outputMode}
            onChange={(outputMode) => onChange({ ...printer, outputMode })}
          />
        </Field>
      </Card>
    </>
  );
}
