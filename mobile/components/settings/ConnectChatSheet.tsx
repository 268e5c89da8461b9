import { chatIdSchema } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, FormTextField, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form/useZodForm';
import { useUpdateStore } from '@/lib/settings/hooks';

const chatFormSchema = z.object({ notifyChatId: chatIdSchema.min(1) });

type ConnectChatSheetProps = { onClose: () => void };

export function ConnectChatSheet({ onClose }: ConnectChatSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: updateStore, isPending, error } = useUpdateStore({ successMessage: t('chat.testSent') });
  const { control, handleSubmit, formState } = useZodForm(chatFormSchema, { notifyChatId: '' });

  const connectChat = handleSubmit((request) => updateStore(request, { onSuccess: onClose }));

  return (
    <Sheet title={t('chat.connect')} subtitle={t('chat.idExplanation')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="notifyChatId"
        label={t('chat.id')}
        hint={t('chat.idHint')}
        placeholder="-1001234567890"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button label={t('chat.submit')} isLoading={isPending} onPress={connectChat} />
    </Sheet>
  );
}
