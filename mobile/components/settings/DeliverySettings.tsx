import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { StoreFieldRow } from './StoreFieldRow';
import { StoreSwitchRow } from './StoreSwitchRow';
import { TimeListRow } from './TimeListRow';

export function DeliverySettings(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatWon } = useFormatters();
  const { store } = useMembership();
  const { isDeliveryEnabled, defaultDeliveryFee, minDeliverySubtotal, freeDeliveryThreshold, regions } = store;

  return (
    <ListGroup title={t('common:fulfilment.delivery')}>
      <StoreSwitchRow
        field="isDeliveryEnabled"
        icon={Truck}
        tone="info"
        label={t('delivery.label')}
        hint={isDeliveryEnabled ? t('delivery.enabledHint') : t('delivery.disabledHint')}
      />
      <StoreFieldRow field="defaultDeliveryFee" icon={Coins} tone="info" value={formatWon(defaultDeliveryFee)} />
      <StoreFieldRow
        field="minDeliverySubtotal"
        icon={ShoppingBasket}
        tone="info"
        value={minDeliverySubtotal === 0 ? t('common:none') : formatWon(minDeliverySubtotal)}
      />
      <StoreFieldRow
        field="freeDeliveryThreshold"
        icon={Gift}
        tone="info"
        value={
          freeDeliveryThreshold === null
            ? t('common:none')
            : t('delivery.threshold', { amount: formatWon(freeDeliveryThreshold) })
        }
      />
      <ListRow
        icon={MapPin}
        tone="info"
        label={t('regions.title')}
        value={regions.length === 0 ? t('common:none') : t('regions.count', { regionCount: regions.length })}
        onPress={() => router.navigate('/regions')}
      />
      {regions.length > 0 && (
        <StoreSwitchRow
          field="isDeliveryRestricted"
          icon={MapPinCheck}
          tone="info"
          label={t('restriction.label')}
          hint={store.isDeliveryRestricted ? t('restriction.enabledHint') : t('restriction.disabledHint')}
        />
      )}
      <TimeListRow field="deliveryTimes" tone="info" />
    </ListGroup>
  );
}
