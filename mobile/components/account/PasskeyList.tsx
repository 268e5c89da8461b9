import type { Passkey } from '@chanjang/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyErrorNotice } from '@/components/auth/PasskeyErrorNotice';
import { ErrorNotice, IconButton, ListGroup, ListRow, Spinner } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { usePasskeys, useRegisterPasskey, useRemovePasskey } from '@/lib/passkey/hooks';
import { useConfirm } from '@/lib/services/useConfirm';
import { useIsOnline } from '@/lib/sync/hooks';

export function PasskeyList(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const { data: passkeys, isLoading, isLoadingError, refetch } = usePasskeys();
  const registration = useRegisterPasskey();
  const removal = useRemovePasskey();
  const isBusy = isLoading || registration.isPending || removal.isPending;

  async function confirmRemoval({ id, name }: Passkey): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle', { name }),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:action.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(id);
  }

  return (
    <>
      <ListGroup title={t('passkeys.title')}>
        {isLoadingError && (
          <ListRow
            icon={RotateCw}
            tone="danger"
            label={t('passkeys.loadError')}
            hint={t('common:action.retry')}
            hasChevron={false}
            onPress={refetch}
          />
        )}
        {passkeys?.map((passkey) => (
          <ListRow
            key={passkey.id}
            icon={KeyRound}
            tone="success"
            label={passkey.name}
            hint={t('passkeys.createdAt', { time: formatDateTime(passkey.createdAt) })}
            trailing={
              <IconButton
                icon={Trash2}
                color="textMuted"
                label={t('passkeys.remove', { name: passkey.name })}
                disabled={!isOnline || isBusy}
                onPress={() => confirmRemoval(passkey)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          label={t('passkeys.add')}
          hint={t('passkeys.addHint')}
          trailing={isBusy && <Spinner />}
          hasChevron={false}
          disabled={!isOnline || isBusy}
          onPress={registration.mutate}
        />
      </ListGroup>
      <PasskeyErrorNotice error={registration.error} />
      <ErrorNotice error={removal.error} />
    </>
  );
}
