import { updateProfileRequestSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormTextField, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useZodForm } from '@/lib/form/useZodForm';
import { updateDisplayName } from '@/lib/settings/api';
import { useStoreRequest } from '@/lib/settings/useStoreRequest';

type DisplayNameSheetProps = { onClose: () => void };

export function DisplayNameSheet({ onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { member } = useMembership();
  const updateRequest = useStoreRequest(updateDisplayName, { successMessage: t('common:result.saved') });
  const { control, handleSubmit, formState } = useZodForm(updateProfileRequestSchema, {
    displayName: member.displayName,
  });

  const saveName = handleSubmit(({ displayName }) => updateRequest.mutate(displayName, { onSuccess: onClose }));

  return (
    <Sheet
      title={t('displayName.label')}
      subtitle={t('displayName.hint')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        isLabelHidden
        autoComplete="name"
        autoFocus
      />
      <ErrorNotice error={updateRequest.error} />
      <Button label={t('common:action.save')} isLoading={updateRequest.isPending} onPress={saveName} />
    </Sheet>
  );
}
