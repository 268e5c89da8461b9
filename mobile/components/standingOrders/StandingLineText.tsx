import type { StandingLine } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

type StandingLineTextProps = { title: string; line: StandingLine };

export function StandingLineText({ title, line }: StandingLineTextProps): ReactElement {
  const { t } = useTranslation('standingOrders');
  const { formatWon } = useFormatters();
  const { customUnitPrice, note } = line;
  const price =
    customUnitPrice === null ? t('line.menuPrice') : t('line.agreedAt', { price: formatWon(customUnitPrice) });

  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails([price, note])}
      </Text>
    </>
  );
}
