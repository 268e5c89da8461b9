import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's onEndReached. A page request would cancel a refetch that is in progress. */
export function loadNextPage({ hasNextPage, isFetching, fetchNextPage }: UseInfiniteQueryResult): void {
  if (hasNextPage && !isFetching) void fetchNextPage();
}
