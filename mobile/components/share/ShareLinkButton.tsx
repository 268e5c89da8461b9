import type { Menu } from '@chanjang/core';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { openShareLink } from '@/lib/link/navigation';

type ShareLinkButtonProps = { menu: Menu; date: string; className?: string };

export function ShareLinkButton({ menu, date, className }: ShareLinkButtonProps): ReactElement {
  const { t } = useTranslation('share');
  return <Button label={t('title')} icon={Share2} className={className} onPress={() => openShareLink(menu.id, date)} />;
}
