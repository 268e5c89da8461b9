import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { openPastePost } from '@/lib/menu/navigation';

type PastePostRowProps = { date: string };

export function PastePostRow({ date }: PastePostRowProps): ReactElement {
  const { t } = useTranslation('menu');
  return (
    <ListRow
      icon={ClipboardPaste}
      tone="success"
      label={t('post.action')}
      hint={t('post.hint')}
      onPress={() => openPastePost(date)}
    />
  );
}
