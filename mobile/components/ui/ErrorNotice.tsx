import type { ReactElement } from 'react';

import { useErrorMessage } from '@/lib/api/useErrorMessage';

import { Notice } from './Notice';

type ErrorNoticeProps = { error: unknown };

/** Shows the localized message of a failed request. Renders nothing without an `error`. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
