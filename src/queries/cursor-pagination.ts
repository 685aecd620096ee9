import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

type CursorPage<Item> = { items: Item[]; nextCursor: string | null };

export type FetchPage<Item> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ data: CursorPage<Item> }>;

export function listPageItems<Item>({ pages }: InfiniteData<CursorPage<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` whose `data` is the items of every loaded page. */
export function createCursorQueryOptions<Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems<Item>,
  });
}
