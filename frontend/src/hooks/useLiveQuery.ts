import type { Page } from "@lotbay/contract";
import { hashKey, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import type { InfiniteData, QueryClient, UseQueryOptions } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo } from "react";
import type { PageCall } from "@/services/lotbayApi";
import { isSaved, type Subject, type SubjectKey } from "@/services/savedCache";

/** Data from the server, as a screen needs to know it. */
export interface Live<Data> {
  data: Data | undefined;
  error: Error | null;
  /** In epoch milliseconds; 0 before the first answer. */
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** `data` is the first page, which carries a list's totals. */
export interface LiveList<Item, Extra = unknown> extends Live<Page<Item> & Extra> {
  /** Changes when another list is asked for. */
  identity: string;
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** A query's own time is that of its latest page, which would make the earlier ones look newer than they are. */
type TimedPage<Item> = Page<Item> & { loadedAt: number };

const UNSAVED_LIFE_MS = 300_000;
/** The first page is small, so that it shows soon. Later ones are large, so that a long list refreshes in few calls. */
const LATER_PAGE_SIZE = 100;

/** Only a screen in view listens. So it alone refreshes on the timer, and it refreshes on coming back into view. */
function useLiveness(key: readonly unknown[]): { subscribed: boolean; gcTime: number } {
  return { subscribed: useIsFocused(), gcTime: isSaved(key) ? Infinity : UNSAVED_LIFE_MS };
}

export function useLiveQuery<Data>(
  options: UseQueryOptions<Data, Error, Data, SubjectKey>
): Live<Data> {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...options,
    ...useLiveness(options.queryKey),
  });
  return { data, error, dataUpdatedAt, refetch };
}

export function useLiveList<Filter extends object, Item, Extra>(
  subject: Subject,
  list: PageCall<Filter, Item, Extra>,
  query: NoInfer<Filter> & { search?: string; limit?: number },
  enabled = true
): LiveList<Item, Extra> {
  const { search = "", ...filter } = query;
  const queryKey: SubjectKey = [subject, filter, search];
  const client = useQueryClient();
  const result = useInfiniteQuery({
    ...useLiveness(queryKey),
    queryKey,
    enabled,
    initialPageParam: "",
    queryFn: async ({ pageParam: cursor }): Promise<TimedPage<Item> & Extra> => ({
      ...(await list({ ...query, ...(cursor && { cursor, limit: LATER_PAGE_SIZE }) })),
      loadedAt: Date.now(),
    }),
    getNextPageParam: (page) => page.nextCursor,
    // While someone types, the rows stay and do not flicker. Under another filter they would mislead.
    placeholderData: (earlier, earlierQuery) =>
      enabled && hashKey([earlierQuery?.queryKey[1]]) === hashKey([filter]) ? earlier : undefined,
  });
  const { data, error, refetch, hasNextPage, isFetchingNextPage } = result;

  // Left to itself, loading more would cancel a refresh, and old counts would stay on show.
  async function loadMore(): Promise<void> {
    const joining = { cancelRefetch: false };
    if (client.isFetching({ queryKey, exact: true })) await refetch(joining);
    await result.fetchNextPage(joining);
  }

  return {
    data: data?.pages[0],
    error,
    dataUpdatedAt: data?.pages[0]?.loadedAt ?? 0,
    refetch,
    identity: hashKey(queryKey),
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && loadMore()),
  };
}

function newestListed<Item extends { id: string }>(
  client: QueryClient,
  lists: readonly Subject[],
  id: string
): Pick<Live<Item>, "data" | "dataUpdatedAt"> | undefined {
  return lists
    .flatMap((subject) => client.getQueryCache().findAll({ queryKey: [subject] }))
    .flatMap(({ state }) => (state.data as InfiniteData<TimedPage<Item>> | undefined)?.pages ?? [])
    .flatMap(({ items, loadedAt }) =>
      items.filter((item) => item.id === id).map((data) => ({ data, dataUpdatedAt: loadedAt }))
    )
    .sort((one, other) => other.dataUpdatedAt - one.dataUpdatedAt)[0];
}

/** One record. Until its own answer is the newer, it is the row from a cached list, so it opens at once, offline too. */
export function useLiveRecord<Item extends { id: string }>(
  kind: { subject: Subject; lists: readonly Subject[] },
  id: string,
  load: (id: string) => Promise<Item>
): Live<Item> {
  const client = useQueryClient();
  const own = useLiveQuery({ queryKey: [kind.subject, id], queryFn: () => load(id) });
  const listed = useMemo(() => newestListed<Item>(client, kind.lists, id), [client, kind, id]);
  return listed && listed.dataUpdatedAt > own.dataUpdatedAt ? { ...own, ...listed } : own;
}
