import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useUpdateStore } from '@/lib/settings/hooks';

/** Renders nothing unless the owner has paused the store's links. */
export function LinksPausedNotice(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { store, isOwner } = useMembership();
  const { mutate: updateStore } = useUpdateStore({ successMessage: t('pause.resumed'), hasErrorToast: true });
  if (!store.areLinksPaused) return null;

  const resumeAction = { label: t('pause.resume'), onPress: () => updateStore({ areLinksPaused: false }) };
  return <Notice tone="warning" message={t('pause.notice')} action={isOwner ? resumeAction : undefined} />;
}
