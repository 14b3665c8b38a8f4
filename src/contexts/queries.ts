import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useId, useMemo } from 'react';
import type { Books } from '../services/books/books';
import { useBooks } from './services';

// By default an answer waits for a timer, and a frame of the old figures is drawn meanwhile.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // An answer stands until the books change, and is dropped with the screen that asked.
        staleTime: Infinity,
        gcTime: 0,
      },
    },
  });

const readsAhead = (query: Query): boolean => query.meta?.ahead === true;

/** The screen in view reads again now, and the others when they come back into view. */
export async function refreshQueries(client: QueryClient): Promise<void> {
  const isLive = (query: Query): boolean => query.meta?.once !== true;
  // A read that is under way may have seen the books from before the change.
  await client.cancelQueries({ predicate: isLive });
  await Promise.all([
    client.invalidateQueries({ predicate: (query) => isLive(query) && !readsAhead(query) }),
    client.invalidateQueries({ predicate: readsAhead }),
  ]);
}

/** Drops the answers of every screen that is out of view. */
export const forgetHiddenAnswers = (client: QueryClient): Promise<void> =>
  client.resetQueries({ predicate: (query) => !query.isActive() || readsAhead(query) });

/**
 * A private key, and whether the screen is in view. That is asked when needed rather than kept as state, so
 * that coming and going does not draw the screen again.
 */
function useScreenScope(tab?: string): { id: string; inView: () => boolean } {
  const id = useId();
  const client = useQueryClient();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const predicate = ({ state }: Query): boolean => state.isInvalidated || state.data === undefined;
        void client.refetchQueries({ queryKey: [id], type: 'active', predicate }, { cancelRefetch: false });
      }),
    [navigation, client, id],
  );
  const isChosenTab = (): boolean => {
    const state = navigation.getState();
    return state?.routes[state.index]?.name === tab;
  };
  return { id, inView: tab ? isChosenTab : () => navigation.isFocused() };
}

const refreshes = new WeakMap<QueryClient, Promise<void>>();

export const noteRefresh = (client: QueryClient, refresh: Promise<void>): void =>
  void refreshes.set(client, refresh);

/** Call after a change, to wait until the screens have read it. */
export function useCatchUp(): () => Promise<void> {
  const client = useQueryClient();
  return async () => refreshes.get(client);
}

/** Repeats each failed read of the screen in view, since one cause usually fails them all. */
export function useRetryFailed(): () => Promise<void> {
  const client = useQueryClient();
  return () => client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}

interface QueryOptions {
  enabled?: boolean;
  /** For the values that a form starts from: read once for each key, and never show another key's. */
  once?: boolean;
}

/**
 * Reads from the books, and again after each change. `key` lists what `read` depends on, and is private to the
 * caller. While a new key loads, the last answer stays in `data`.
 */
export function useBooksQuery<Data>(
  key: QueryKey,
  read: (books: Books) => Promise<Data>,
  { enabled = true, once = false }: QueryOptions = {},
): UseQueryResult<Data> {
  const books = useBooks();
  const { id, inView } = useScreenScope();
  return useQuery({
    queryKey: [id, ...key],
    queryFn: () => read(books),
    enabled: enabled && inView,
    meta: { once },
    ...(!once && { placeholderData: keepPreviousData }),
  });
}

export interface Page<Item, Cursor> {
  items: readonly Item[];
  /** Null on the last page. */
  next: Cursor | null;
}

export interface Pages<Item, First = unknown> {
  /** Every row read so far. */
  data: Item[] | undefined;
  /** The first page, with whatever else its reader put in it. */
  first: First | undefined;
  error: unknown;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
  /** For a list that is back at its top, since every page that is kept is read again after each change. */
  dropLaterPages: () => void;
  hasMore: boolean;
}

/**
 * `useBooksQuery` for a long list. The first page is read with a null cursor. A tab that gives its name as
 * `aheadInTab` reads beneath other screens too, so that it is right from the moment that they close.
 */
export function useBooksPages<Item, Cursor, Read extends Page<Item, Cursor> = Page<Item, Cursor>>(
  key: QueryKey,
  read: (books: Books, cursor: Cursor | null) => Promise<Read>,
  { aheadInTab }: { aheadInTab?: string } = {},
): Pages<Item, Read> {
  const books = useBooks();
  const { id, inView } = useScreenScope(aheadInTab);
  const client = useQueryClient();
  const queryKey = [id, ...key];
  const query = useInfiniteQuery<Read, Error, InfiniteData<Read>, QueryKey, Cursor | null>({
    queryKey,
    queryFn: ({ pageParam }) => read(books, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    enabled: inView,
    meta: { ahead: aheadInTab !== undefined },
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  const { error, hasNextPage, fetchNextPage } = query;
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    first: pages?.[0],
    error,
    hasMore: hasNextPage,
    dropLaterPages: () => {
      const { data, isInvalidated } = client.getQueryState<InfiniteData<Read>>(queryKey) ?? {};
      // Setting an answer marks it as fresh.
      if (!data || isInvalidated) return;
      client.setQueryData(queryKey, {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      });
    },
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
