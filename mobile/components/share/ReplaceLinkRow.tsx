import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { showErrorToast } from '@/lib/api/showErrorToast';
import { useMembership } from '@/lib/auth/hooks';
import type { LinkTarget } from '@/lib/link/api';
import { useReplaceLink } from '@/lib/link/hooks';
import { useConfirm } from '@/lib/services/useConfirm';
import { useIsOnline } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

type ReplaceLinkRowProps = {
  target: LinkTarget;
  /** True while the queue has a mutation of `target`, which the server may then not know. */
  hasPendingChanges?: boolean;
};

/** Renders nothing for staff. */
export function ReplaceLinkRow({ target, hasPendingChanges = false }: ReplaceLinkRowProps): ReactElement | null {
  const { t } = useTranslation('share');
  const { isOwner } = useMembership();
  const isAvailable = useIsOnline() && !hasPendingChanges;
  const requestConfirmation = useConfirm();
  const { mutate: replaceLink, isPending } = useReplaceLink(target);

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('replace.confirmation'),
      message: t('replace.consequence'),
      confirmLabel: t('replace.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replaceLink(undefined, {
      onSuccess: () => showToast(t('replace.done')),
      onError: showErrorToast,
    });
  }

  if (!isOwner) return null;
  return (
    <ListGroup>
      <ListRow
        icon={RefreshCw}
        tone="neutral"
        label={t('replace.action')}
        hint={t(isAvailable ? 'replace.hint' : 'replace.offline')}
        disabled={!isAvailable || isPending}
        onPress={confirmReplacement}
      />
    </ListGroup>
  );
}
