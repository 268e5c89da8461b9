import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen } from '@/components/ui';

type MenuMissingStepProps = { menuChips: ReactElement };

export function MenuMissingStep({ menuChips }: MenuMissingStepProps): ReactElement {
  const { t } = useTranslation('pasteOrders');

  return (
    <Screen title={t('title')}>
      <Notice tone="warning" message={t('error.menuMissing')} />
      {menuChips}
    </Screen>
  );
}
