import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '@/components/ui';
import { PasskeyError } from '@/lib/services/createAuthenticator';

type PasskeyErrorNoticeProps = { error: unknown };

export function PasskeyErrorNotice({ error }: PasskeyErrorNoticeProps): ReactElement {
  const { t } = useTranslation('auth');

  if (error instanceof PasskeyError) return <Notice tone="danger" message={t(`passkey.error.${error.reason}`)} />;
  return <ErrorNotice error={error} />;
}
