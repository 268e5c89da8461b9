import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { CorrectionChanges } from '@/lib/pasteOrders/pasteReview';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

import { DraftForm } from './DraftForm';

type DraftSheetProps = { entry: OrderEntry; onCorrect: (changes: CorrectionChanges) => void; onClose: () => void };

export function DraftSheet({ entry, onCorrect, onClose }: DraftSheetProps): ReactElement {
  const { t } = useTranslation('pasteOrders');
  const [isDirty, setIsDirty] = useState(false);

  function submitChanges(changes: CorrectionChanges): void {
    onCorrect(changes);
    onClose();
  }

  return (
    <Sheet title={t('editTitle')} isDirty={isDirty} onClose={onClose}>
      <DraftForm entry={entry} onChange={() => setIsDirty(true)} onSubmit={submitChanges} />
    </Sheet>
  );
}
