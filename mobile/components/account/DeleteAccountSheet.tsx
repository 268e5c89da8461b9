import { deleteAccountRequestSchema, type Account } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Notice, Sheet } from '@/components/ui';
import { useDeleteAccount } from '@/lib/auth/accountHooks';
import { useZodForm } from '@/lib/form/useZodForm';

type DeleteAccountSheetProps = { account: Account; onClose: () => void };

export function DeleteAccountSheet({
  account: { user, member, store },
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const ownedStore = member?.role === 'owner' ? store : null;
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const { control, handleSubmit } = useZodForm(deleteAccountRequestSchema, ownedStore ? { storeName: '' } : {});

  return (
    <Sheet title={t('deletion.title')} subtitle={user.email} onClose={onClose}>
      <Notice
        tone="warning"
        title={t('deletion.warning')}
        message={t(`deletion.effect.${member?.role ?? 'withoutStore'}`)}
      />
      {ownedStore && (
        <FormTextField
          control={control}
          name="storeName"
          label={t('deletion.storeName', { storeName: ownedStore.name })}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={ownedStore ? t('deletion.submitWithStore') : t('deletion.submit')}
        isLoading={isPending}
        onPress={handleSubmit(({ storeName }) => deleteAccount(storeName))}
      />
    </Sheet>
  );
}
