import { formatNumber } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Screen } from '@/components/ui';
import { useBlockedReason, usePreviewImport, useSaveImport } from '@/lib/customer/ownerHooks';
import { useServices } from '@/lib/services/ServicesProvider';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportReport } from './ImportReport';

export function ImportCustomersScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { pickFile } = useServices();
  const blockedReason = useBlockedReason();
  const preview = usePreviewImport();
  const save = useSaveImport();
  const picker = useMutation({
    mutationFn: pickFile,
    onSuccess: (file) => {
      if (!file) return;
      save.reset();
      preview.mutate(file);
    },
  });
  const changeCount = preview.isSuccess ? preview.data.createdCount + preview.data.updatedCount : 0;
  const result = save.data ?? preview.data;

  const footer = save.isSuccess ? (
    <Button label={t('common:action.done')} onPress={() => router.back()} />
  ) : (
    <>
      {blockedReason === null ? (
        <ErrorNotice error={picker.error ?? preview.error ?? save.error} />
      ) : (
        <Notice message={blockedReason} />
      )}
      {preview.isSuccess && changeCount > 0 && (
        <Button
          label={t('import.submit', { count: changeCount, qty: formatNumber(changeCount) })}
          isLoading={save.isPending}
          disabled={blockedReason !== null}
          onPress={() => save.mutate(preview.variables)}
        />
      )}
      <Button
        label={t(preview.isSuccess ? 'import.chooseAnother' : 'import.choose')}
        variant={changeCount > 0 ? 'secondary' : 'primary'}
        size={changeCount > 0 ? 'small' : 'large'}
        isLoading={picker.isPending || preview.isPending}
        disabled={blockedReason !== null || save.isPending}
        onPress={() => picker.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('import.title')} subtitle={preview.variables?.name} isScrollable={!result} footer={footer}>
      {result ? (
        <ImportReport key={String(save.isSuccess)} result={result} isSaved={save.isSuccess} />
      ) : (
        <ImportIntroduction />
      )}
    </Screen>
  );
}
