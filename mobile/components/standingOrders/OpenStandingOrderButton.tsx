import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { openStandingOrder } from '@/lib/standingOrder/navigation';

type OpenStandingOrderButtonProps = { standingOrderId: string };

export function OpenStandingOrderButton({ standingOrderId }: OpenStandingOrderButtonProps): ReactElement {
  const { t } = useTranslation('standingOrders');

  return (
    <Button
      label={t('open')}
      icon={CalendarSync}
      variant="secondary"
      size="small"
      onPress={() => openStandingOrder(standingOrderId)}
    />
  );
}
