import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDataLayer } from '@/lib/auth/contexts';
import { useSessionState } from '@/lib/auth/hooks';
import { keepsUnsentMutations } from '@/lib/auth/sessionNotice';

type SessionNoticeMessageProps = { className?: string };

/** Says why the session or its data ended, and what became of unsent changes. */
export function SessionNoticeMessage({ className }: SessionNoticeMessageProps): ReactElement | null {
  const { t } = useTranslation('auth');
  const { session } = useDataLayer();
  const { notice, status } = useSessionState();
  if (!notice) return null;

  const { reason, unsentCount } = notice;
  const isKept = keepsUnsentMutations(reason);

  function describeUnsentChanges(): string {
    if (unsentCount === null) return t(isKept ? 'notice.unsent.keptIfAny' : 'notice.unsent.deletedIfAny');
    if (unsentCount === 0) return t('notice.unsent.none');
    return t(isKept ? 'notice.unsent.kept' : 'notice.unsent.deleted', { count: unsentCount });
  }

  return (
    <Notice
      tone={isKept ? 'info' : 'warning'}
      title={t(`notice.reason.${reason}`)}
      message={describeUnsentChanges()}
      action={status === 'signedOut' ? undefined : { label: t('notice.dismiss'), onPress: session.dismissNotice }}
      className={className}
    />
  );
}
