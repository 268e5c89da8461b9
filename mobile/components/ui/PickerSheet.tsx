import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

type PickerSheetProps = { title: string; children: ReactNode; onConfirm: () => void; onClose: () => void };

/** Hosts a wheel or a calendar, whose value applies only on Done. */
export function PickerSheet({ title, children, onConfirm, onClose }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleDone(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isContentDraggable={false}>
      {children}
      <Button label={t('action.done')} onPress={handleDone} />
    </Sheet>
  );
}
