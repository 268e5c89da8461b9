import { Linking } from 'react-native';

import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/lib/i18n/i18n';

export function contactCustomer(scheme: 'tel' | 'sms', phone: string): void {
  Linking.openURL(`${scheme}:${phone}`).catch(() =>
    showToast(i18n.t('orderDetail:customer.contactFailed'), { tone: 'danger' }),
  );
}
