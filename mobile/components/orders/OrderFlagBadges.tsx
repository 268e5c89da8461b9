import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { OrderFlag } from '@/lib/order/orderFlags';

type OrderFlagBadgesProps = { flags: OrderFlag[] };

export function OrderFlagBadges({ flags }: OrderFlagBadgesProps): ReactElement {
  const { t } = useTranslation(['orders', 'common', 'printer']);
  const badges: Record<OrderFlag, { label: string; tone: Tone; icon?: LucideIcon }> = {
    paid: { label: t('common:paymentStatus.paid'), tone: 'neutral' },
    unpaid: { label: t('common:paymentStatus.unpaid'), tone: 'warning' },
    refundDue: { label: t('common:paymentStatus.refundDue'), tone: 'danger' },
    stockConflict: { label: t('flag.stockConflict'), tone: 'danger', icon: TriangleAlert },
    customerMismatch: { label: t('flag.customerMismatch'), tone: 'warning', icon: TriangleAlert },
    printed: { label: t('printer:badge.printed'), tone: 'neutral', icon: Printer },
    slipOutdated: { label: t('printer:badge.outdated'), tone: 'warning', icon: Printer },
    pending: { label: t('flag.pending'), tone: 'warning', icon: CloudUpload },
  };

  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      {flags.map((flag) => (
        <Badge key={flag} {...badges[flag]} />
      ))}
    </View>
  );
}
