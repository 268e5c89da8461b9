import type { Order } from '@chanjang/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionSheet } from '@/components/payments/CorrectionSheet';
import { Button } from '@/components/ui';

type CorrectOrderButtonProps = { order: Order };

export function CorrectOrderButton({ order }: CorrectOrderButtonProps): ReactElement {
  const { t } = useTranslation('payments');
  const [isCorrecting, setIsCorrecting] = useState(false);

  return (
    <>
      <Button label={t('correction.title')} icon={Undo2} variant="secondary" onPress={() => setIsCorrecting(true)} />
      {isCorrecting && <CorrectionSheet initialOrder={order} onClose={() => setIsCorrecting(false)} />}
    </>
  );
}
