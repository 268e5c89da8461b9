import type { Mutation } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice } from '@/components/ui';
import { describeErrorBody } from '@/lib/api/errors';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ChangeDescription } from '@/lib/pendingChanges/describeMutation';
import { getEditRoute } from '@/lib/pendingChanges/getEditRoute';
import { useRejectionActions } from '@/lib/pendingChanges/useRejectionActions';
import type { RejectedMutation } from '@/store/mutationQueueStore';

import { ChangeSummary } from './ChangeSummary';

type RejectedChangeCardProps = {
  rejection: RejectedMutation;
  /** The rejected mutation that creates what this one refers to. */
  blocker: Mutation | undefined;
  describeChange: (mutation: Mutation) => ChangeDescription;
};

export function RejectedChangeCard({ rejection, blocker, describeChange }: RejectedChangeCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const locale = useLocale();
  const { formatDateTime } = useFormatters();
  const { retryMutation, discardMutation } = useRejectionActions();
  const { mutation, error } = rejection;
  const description = describeChange(mutation);
  const reason = blocker
    ? t('list.blockedBy', { title: describeChange(blocker).title })
    : describeErrorBody(error, locale);

  const actions = [
    { name: 'discard', variant: 'danger', onPress: () => discardMutation(mutation, description.title) },
    { name: 'edit', variant: 'secondary', onPress: () => router.navigate(getEditRoute(rejection)) },
    { name: 'retry', variant: 'primary', onPress: () => retryMutation(blocker ?? mutation) },
  ] as const;

  return (
    <Card className="gap-3">
      <ChangeSummary {...description} tone="danger" time={formatDateTime(mutation.createdAt)} />
      <Notice tone={blocker ? 'warning' : 'danger'} message={reason} />
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ name, ...buttonProps }) => (
          <Button
            key={name}
            {...buttonProps}
            size="small"
            className="grow"
            label={t(`common:action.${name}`)}
            accessibilityLabel={`${t(`common:action.${name}`)}: ${description.title}`}
          />
        ))}
      </View>
    </Card>
  );
}
