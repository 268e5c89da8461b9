import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { getMenuEditorRoute } from '@/lib/menu/navigation';

type MenuRequiredStateProps = { icon: LucideIcon; title: string; date: string };

/** The empty state of a screen that has nothing to show until `date` has a menu. */
export function MenuRequiredState({ icon, title, date }: MenuRequiredStateProps): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();

  if (!isOwner) return <EmptyState icon={icon} title={title} message={t('ownerOnly')} />;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={t('required.message')}
      action={{ label: t('required.action'), onPress: () => router.navigate(getMenuEditorRoute(date)) }}
    />
  );
}
