import type { Customer } from '@chanjang/core';
import { router, useNavigation } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, ListGroup, ListRow, Notice, Sheet, Spinner } from '@/components/ui';
import { openCustomerPage } from '@/lib/customer/navigation';
import { useBlockedReason, useDeleteCustomer } from '@/lib/customer/ownerHooks';
import { useDeletionMessage } from '@/lib/customer/useDeletionMessage';
import { useConfirm } from '@/lib/services/useConfirm';
import { showToast } from '@/lib/toast/showToast';

type ManageCustomerSheetProps = { customer: Customer; onClose: () => void };

export function ManageCustomerSheet({ customer, onClose }: ManageCustomerSheetProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const requestConfirmation = useConfirm();
  const navigation = useNavigation();
  const blockedReason = useBlockedReason();
  const deletionMessage = useDeletionMessage(customer.id);
  const deletion = useDeleteCustomer(() => {
    onClose();
    showToast(t('common:result.deleted'));
    if (navigation.isFocused()) router.back();
  });
  const isDisabled = blockedReason !== null || deletion.isPending;

  function openMerge(): void {
    onClose();
    openCustomerPage(customer.id, 'merge');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('remove.confirmTitle', { name: customer.name }),
      message: deletionMessage,
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(customer.id);
  }

  return (
    <Sheet title={t('manage')} subtitle={customer.name} onClose={onClose}>
      {blockedReason !== null && <Notice message={blockedReason} />}
      <ListGroup>
        <ListRow
          icon={Merge}
          tone="info"
          label={t('merge.title')}
          hint={t('merge.hint')}
          disabled={isDisabled}
          onPress={openMerge}
        />
        <ListRow
          icon={UserX}
          tone="danger"
          label={t('remove.title')}
          hint={t('remove.hint')}
          trailing={deletion.isPending && <Spinner />}
          hasChevron={false}
          disabled={isDisabled}
          onPress={confirmDeletion}
        />
      </ListGroup>
      <ErrorNotice error={deletion.error} />
    </Sheet>
  );
}
