import { formatNumber } from '@chanjang/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Screen } from '@/components/ui';
import { useBlockedReason } from '@/lib/customer/ownerHooks';
import { useCustomerImport } from '@/lib/customerImport/useCustomerImport';
import { useServices } from '@/lib/services/ServicesProvider';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportReport } from './ImportReport';

export function ImportCustomersScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { pickFile } = useServices();
  const blockedReason = useBlockedReason();
  const customerImport = useCustomerImport();
  const { upload, result, layout, error, isPreviewing, isSaving, isSaved, canSave } = customerImport;
  const picker = useMutation({ mutationFn: pickFile, onSuccess: (file) => file && customerImport.selectFile(file) });
  const changeCount = result ? result.createdCount + result.updatedCount : 0;
  // An answer that changes no customer is still saved, so that its question does not return.
  const hasChanges = changeCount > 0 || upload?.options.answers !== undefined;

  const footer = isSaved ? (
    <Button label={t('common:action.done')} onPress={() => router.back()} />
  ) : (
    <>
      {blockedReason === null ? <ErrorNotice error={picker.error ?? error} /> : <Notice message={blockedReason} />}
      {hasChanges && (
        <Button
          label={
            changeCount > 0
              ? t('import.submit', { count: changeCount, qty: formatNumber(changeCount) })
              : t('common:action.save')
          }
          isLoading={isSaving || isPreviewing}
          disabled={blockedReason !== null || !canSave}
          onPress={customerImport.saveImport}
        />
      )}
      <Button
        label={t(layout ? 'import.chooseAnother' : 'import.choose')}
        variant={layout ? 'secondary' : 'primary'}
        size={hasChanges ? 'small' : 'large'}
        isLoading={picker.isPending || (isPreviewing && !hasChanges)}
        disabled={blockedReason !== null || isSaving}
        onPress={() => picker.mutate()}
      />
    </>
  );

  return (
    <Screen title={t('import.title')} subtitle={upload?.file.name} isScrollable={!layout} footer={footer}>
      {layout ? <ImportReport key={String(isSaved)} customerImport={customerImport} /> : <ImportIntroduction />}
    </Screen>
  );
}
