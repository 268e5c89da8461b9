import { formatConfirmationMessage, type Order } from '@chanjang/core';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useTextActions } from '@/lib/services/useTextActions';

type CopyConfirmationButtonProps = { order: Order };

export function CopyConfirmationButton({ order }: CopyConfirmationButtonProps): ReactElement {
  const { t } = useTranslation('orderDetail');
  const { store } = useMembership();
  const { copyText } = useTextActions();

  return (
    <Button
      label={t('copyConfirmation')}
      icon={Copy}
      variant="secondary"
      size="small"
      onPress={() => copyText(formatConfirmationMessage(order, store))}
    />
  );
}
