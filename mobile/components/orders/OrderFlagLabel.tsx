import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import type { OrderFlag } from '@/lib/order/orderFlags';

type OrderFlagLabelProps = { flag: OrderFlag };

export function OrderFlagLabel({ flag }: OrderFlagLabelProps): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'printer']);
  const labels: Record<OrderFlag, { text: string; color: ColorName; icon?: LucideIcon }> = {
    paid: { text: t('common:paymentStatus.paid'), color: 'success' },
    unpaid: { text: t('common:paymentStatus.unpaid'), color: 'warning' },
    refundDue: { text: t('common:paymentStatus.refundDue'), color: 'danger' },
    stockConflict: { text: t('flag.stockConflict'), color: 'danger', icon: TriangleAlert },
    customerMismatch: { text: t('flag.customerMismatch'), color: 'warning', icon: TriangleAlert },
    changedByCustomer: { text: t('flag.changedByCustomer'), color: 'warning', icon: Pencil },
    printed: { text: t('printer:badge.printed'), color: 'textMuted' },
    slipOutdated: { text: t('printer:badge.outdated'), color: 'warning', icon: Printer },
    pending: { text: t('flag.pending'), color: 'warning', icon: CloudUpload },
  };
  const { text, color, icon } = labels[flag];

  return (
    <View className="flex-row items-center gap-0.5">
      {icon && <Icon icon={icon} size={13} color={color} strokeWidth={2.5} />}
      <Text variant="badge" color={color}>
        {text}
      </Text>
    </View>
  );
}
