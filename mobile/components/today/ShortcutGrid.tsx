import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';

import { Shortcut } from './Shortcut';

type ShortcutGridProps = { date: string };

export function ShortcutGrid({ date }: ShortcutGridProps): ReactElement {
  const { t } = useTranslation('today', { keyPrefix: 'shortcut' });

  function openScreen(pathname: string): void {
    router.navigate({ pathname, params: { date } });
  }

  return (
    <Card isPadded={false} className="flex-row flex-wrap p-1">
      <Shortcut
        label={t('pasteOrders')}
        icon={ClipboardPaste}
        tone="info"
        onPress={() => openScreen('/paste-orders')}
      />
      <Shortcut label={t('orders')} icon={ReceiptText} tone="warning" onPress={() => router.navigate('/orders')} />
      <Shortcut label={t('status')} icon={CookingPot} tone="success" onPress={() => router.navigate('/status')} />
      <Shortcut label={t('shareLink')} icon={Share2} tone="neutral" onPress={() => openScreen('/share-link')} />
      <Shortcut label={t('menu')} icon={Soup} tone="accent" onPress={() => openScreen('/menu')} />
    </Card>
  );
}
