import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the onEndReached of a list that shows rowCount rows of `query`. A list reports its end only once, so the
 * request stays due until the list has grown: it waits for a refetch, which it would cancel, and repeats after one.
 */
export function useLoadNextPage(query: UseInfiniteQueryResult, rowCount: number): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  const isPageDue = rowCountAtEnd === rowCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, fetchNextPage]);

  return () => setRowCountAtEnd(rowCount);
}
