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

/** A cursor-paged list. `data` is every loaded item. Pass it to `CardList` as `pagination`. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });

  async function fetchNextPage(): Promise<void> {
    // By default this would cancel a running refetch and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, fetchNextPage };
}
