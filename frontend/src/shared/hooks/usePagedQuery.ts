import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

type Cursor = string | undefined;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> extends Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], readonly unknown[], Cursor>,
  'queryKey' | 'enabled' | 'gcTime' | 'meta' | 'placeholderData' | 'staleTime'
> {
  fetchPage: (request: { cursor: Cursor; signal: AbortSignal }) => Promise<Page<Item>>;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A list that is paged by cursor. `data` is every loaded item; `loadMore` suits `onEndReached`. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore: () => void loadMore() };
}
