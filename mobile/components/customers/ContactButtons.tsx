import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { contactCustomer } from '@/lib/customer/contactCustomer';

type ContactButtonsProps = { phone: string };

export function ContactButtons({ phone }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation('orderDetail');

  return (
    <>
      <IconButton
        icon={Phone}
        tone="success"
        label={t('customer.call')}
        onPress={() => contactCustomer('tel', phone)}
      />
      <IconButton
        icon={MessageSquare}
        tone="info"
        label={t('customer.text')}
        onPress={() => contactCustomer('sms', phone)}
      />
    </>
  );
}
