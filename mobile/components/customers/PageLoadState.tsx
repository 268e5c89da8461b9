import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, Spinner } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';

type PageLoadStateProps = { query: UseInfiniteQueryResult };

/** The footer of a paginated list. */
export function PageLoadState({ query }: PageLoadStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, isPending, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } = query;
  const retryAction = { label: t('action.retry'), onPress: () => (isFetchNextPageError ? fetchNextPage() : refetch()) };

  return (
    <View className="pt-3">
      {(isPending || isFetchingNextPage) && <Spinner />}
      {error && <Notice tone="warning" message={getErrorMessage(error)} action={retryAction} />}
    </View>
  );
}
