import type { VoidFields } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useAuthorName } from '@/lib/order/useAuthorName';
import { joinDetails } from '@/lib/text/joinDetails';

type VoidedNoteProps = { entry: VoidFields };

/** Says who voided `entry`, and when. Renders nothing for an entry that is not voided. */
export function VoidedNote({ entry: { voidedAt, voidedBy } }: VoidedNoteProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const { formatDateTime } = useFormatters();
  const getAuthorName = useAuthorName();
  if (voidedAt === null || voidedBy === null) return null;

  return (
    <Text variant="caption" color="danger">
      {joinDetails([t('void.done'), getAuthorName(voidedBy), formatDateTime(voidedAt)])}
    </Text>
  );
}
