import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Notice } from '@/components/ui';
import { describeErrorBody } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';
import { describeMutation } from '@/lib/pendingChanges/describeMutation';
import { getRejectionOptions } from '@/lib/pendingChanges/rejectionOptions';
import { useDescriptionContext } from '@/lib/pendingChanges/useDescriptionContext';
import { useRejectionActions } from '@/lib/pendingChanges/useRejectionActions';
import type { RejectedMutation } from '@/store/mutationQueueStore';

import { ChangeActions } from './ChangeActions';
import { ChangeSummary } from './ChangeSummary';

type RejectedChangeCardProps = {
  rejection: RejectedMutation;
  /** The rejection of the mutation that creates what this one refers to. */
  blocker: RejectedMutation | undefined;
};

export function RejectedChangeCard({ rejection, blocker }: RejectedChangeCardProps): ReactElement {
  const context = useDescriptionContext();
  const { t, formatDateTime } = context;
  const locale = useLocale();
  const { retryMutation, discardMutation } = useRejectionActions();
  const { mutation, error } = rejection;
  const description = describeMutation(mutation, context);
  const reason = blocker
    ? t('list.blockedBy', { title: describeMutation(blocker.mutation, context).title })
    : describeErrorBody(error, locale);

  const { retry, screen } = getRejectionOptions(rejection, blocker);
  const retryAction = { label: t('common:action.retry'), onPress: () => retryMutation(blocker?.mutation ?? mutation) };
  const actions = [
    {
      label: t('common:action.discard'),
      isDestructive: true,
      onPress: () => discardMutation(mutation, description.title),
    },
    retry === 'afterFix' && retryAction,
    screen && {
      label: t(screen.action === 'edit' ? 'common:action.edit' : 'list.open'),
      onPress: () => router.navigate(screen.route),
    },
    retry === 'now' && retryAction,
  ];

  return (
    <Card className="gap-3">
      <ChangeSummary {...description} tone="danger" time={formatDateTime(mutation.createdAt)} />
      <Notice tone={blocker ? 'warning' : 'danger'} message={reason} />
      <ChangeActions title={description.title} actions={actions} />
    </Card>
  );
}
