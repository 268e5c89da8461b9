import { Linking } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import { showToast } from '@/lib/toast/showToast';

export function contactCustomer(scheme: 'tel' | 'sms', phone: string): void {
  Linking.openURL(`${scheme}:${phone}`).catch(() =>
    showToast(i18n.t('orderDetail:customer.contactFailed'), { tone: 'danger' }),
  );
}
