import { memoSchema, type Menu } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, FormTextField, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useZodForm } from '@/lib/form/useZodForm';
import { buildMenuMutation } from '@/lib/menu/menuMutations';

const noticeFormSchema = z.object({ notice: memoSchema });

type MenuNoticeSheetProps = { menu: Menu; onClose: () => void };

export function MenuNoticeSheet({ menu, onClose }: MenuNoticeSheetProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { control, handleSubmit, formState } = useZodForm(noticeFormSchema, { notice: menu.notice ?? '' });
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();

  async function saveNotice(values: z.infer<typeof noticeFormSchema>): Promise<void> {
    await submitMutation(buildMenuMutation(menu, values), { onSaved: onClose });
  }

  return (
    <Sheet title={t('notice.title')} subtitle={t('notice.explanation')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="notice"
        label={t('notice.label')}
        isLabelHidden
        placeholder={t('notice.placeholder')}
        multiline
      />
      <ErrorNotice error={submitError} />
      <Button label={t('common:action.save')} isLoading={isSubmitting} onPress={handleSubmit(saveNotice)} />
    </Sheet>
  );
}
