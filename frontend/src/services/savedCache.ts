import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import { CACHE_KEY, isStillStored, useSignIn, type SignIn } from "@/store/session";

/** What may be kept on the device, most needed first. A query's key starts with its subject. */
const SAVED_SUBJECTS = [
  ["account", "dashboard"],
  ["batches", "requests", "products", "invoices"],
  [
    "batch",
    "request",
    "relatedRequests",
    "productBatches",
    "movements",
    "statement",
    "charts",
    "buyers",
  ],
] as const;

export type Subject = (typeof SAVED_SUBJECTS)[number][number] | "proposal";
export type SubjectKey = readonly [subject: Subject, which?: unknown, search?: string];

/** Raise it when a saved answer's shape changes, so that older ones are dropped. */
const FORMAT = 1;
const PAGES_SAVED = 3;
/** Android cannot read back a value over 2 MB, and a character can take three bytes. */
const MOST_CHARACTERS = 600_000;

const rankOf = ([subject]: readonly unknown[]): number =>
  SAVED_SUBJECTS.findIndex((subjects) => subjects.some((one) => one === subject));

/** Searches are many and passing, so they are neither saved nor kept long in memory. */
export function isSaved(key: readonly unknown[]): boolean {
  return rankOf(key) >= 0 && !key[2];
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages
    ? { pages: pages.slice(0, PAGES_SAVED), pageParams: pageParams?.slice(0, PAGES_SAVED) }
    : data;
}

export function serializeWithinLimit(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = client.clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      // What was loaded stays good to show, even if its last refresh failed.
      state: {
        ...state,
        data: firstPages(state.data),
        status: "success",
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort(
      (one, other) =>
        rankOf(one.queryKey) - rankOf(other.queryKey) ||
        other.state.dataUpdatedAt - one.state.dataUpdatedAt
    )
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function savedCacheOptions(
  signIn: SignIn
): PersistQueryClientProviderProps["persistOptions"] {
  const { data } = signIn.locker;
  const storage = {
    getItem: (key: string) => data.getItem(key),
    removeItem: (key: string) => data.removeItem(key),
    // Writes are throttled, so one can come due after sign-out.
    async setItem(key: string, value: string) {
      if ((await isStillStored(signIn)) && useSignIn.getState().signIn === signIn)
        await data.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_KEY,
      serialize: serializeWithinLimit,
    }),
    buster: `${FORMAT}:${signIn.id}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.data !== undefined && isSaved(queryKey),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
