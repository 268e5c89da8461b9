import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton, showToast } from '@/components/ui';

type ContactButtonsProps = { phone: string };

export function ContactButtons({ phone }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation('orderDetail');

  function contactCustomer(scheme: 'tel' | 'sms'): void {
    Linking.openURL(`${scheme}:${phone}`).catch(() => showToast(t('customer.contactFailed'), { tone: 'danger' }));
  }

  return (
    <>
      <IconButton icon={Phone} tone="success" label={t('customer.call')} onPress={() => contactCustomer('tel')} />
      <IconButton icon={MessageSquare} tone="info" label={t('customer.text')} onPress={() => contactCustomer('sms')} />
    </>
  );
}
