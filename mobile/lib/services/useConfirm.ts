import { useTranslation } from 'react-i18next';

import { useServices } from './ServicesProvider';
import type { Confirmation } from './types';

type ConfirmOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns a function that shows a confirmation dialog. Use it only for an action that cannot be undone. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();

  return ({ cancelLabel = t('action.cancel'), ...options }) => showConfirmation({ ...options, cancelLabel });
}
