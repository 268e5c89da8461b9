import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

type NoMenuStateProps = { onCreate: () => void; onCopy: () => void; onPaste: () => void };

export function NoMenuState({ onCreate, onCopy, onPaste }: NoMenuStateProps): ReactElement {
  const { t } = useTranslation(['today', 'menu']);
  const { isOwner } = useMembership();

  if (!isOwner) return <EmptyState icon={Soup} title={t('noMenu.title')} message={t('menu:ownerOnly')} />;
  return (
    <EmptyState
      icon={Soup}
      title={t('noMenu.title')}
      message={t('noMenu.message')}
      action={{ label: t('noMenu.create'), icon: Plus, onPress: onCreate }}
      secondaryAction={{ label: t('menu:copy.action'), icon: Copy, onPress: onCopy }}
      tertiaryAction={{ label: t('menu:post.action'), icon: ClipboardPaste, onPress: onPaste }}
    />
  );
}
