import type { Answer, Route } from '@haler/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { send, type InputArgs, type Result } from '../../api';
import { addressOf, type AnyInput } from '../../api/request';
import { useAppState } from '../../store';

interface QueryOptions {
  enabled?: boolean;
  /** Goes on showing the last answer while a changed search or filter loads. */
  keepPrevious?: boolean;
  /** False keeps the answer out of the device's offline copy. */
  offline?: boolean;
  /** Asks again this often, in milliseconds. */
  every?: number | false;
}

function useRequest(
  route: Route,
  given: unknown,
  { enabled = true, offline = true, every }: QueryOptions,
) {
  const companyId = useAppState(state => state.session.companyId);
  const loose = (given ?? {}) as AnyInput;
  const input = { ...loose, params: { companyId: companyId ?? '', ...loose.params } };
  const isFile = route.response === 'file';
  return {
    input,
    queryKey: [addressOf(route.path, input, companyId), input.body ?? null],
    enabled: enabled && (input.params.companyId !== '' || !route.path.includes(':companyId')),
    refetchInterval: every,
    meta: { keep: offline && !isFile },
    ...(isFile && { gcTime: 60_000, refetchOnWindowFocus: false }),
  };
}

/** Reads a route, in the active company. A `file` route gives a `LocalFile`. */
export function useApiQuery<R extends Route>(
  route: R,
  ...[given, options = {}]: InputArgs<R, QueryOptions>
): UseQueryResult<Result<R>> {
  const { input, ...request } = useRequest(route, given, options);
  return useQuery({
    ...request,
    queryFn: ({ signal }) => send(route, input, signal),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  }) as UseQueryResult<Result<R>>;
}

type ItemOf<R extends Route> = Answer<R> extends { items: (infer Item)[] } ? Item : never;

export interface PagedQuery<Item, Page = unknown> {
  items: Item[];
  /** The first page, with whatever it carries beside its items; undefined until it has loaded. */
  data: Page | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  refetch: () => unknown;
}

/** Reads a route that answers `{items, nextCursor}`, for `PagedList`. */
export function usePagedQuery<R extends Route>(
  route: R,
  ...[given, options = {}]: InputArgs<R, QueryOptions>
): PagedQuery<ItemOf<R>, Answer<R>> {
  type Page = { items: ItemOf<R>[]; nextCursor?: string | null };
  const { input, queryKey, ...request } = useRequest(route, given, options);
  const query = useInfiniteQuery({
    ...request,
    queryKey: [...queryKey, 'pages'],
    initialPageParam: '',
    queryFn: ({ pageParam: cursor, signal }) =>
      send(route, { ...input, query: { ...input.query, cursor } }, signal) as Promise<Page>,
    getNextPageParam: page => page.nextCursor,
    placeholderData: options.keepPrevious === false ? undefined : keepPreviousData,
  });
  const pages = query.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]),
    data: pages?.[0] as Answer<R> | undefined,
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()),
    refetch: query.refetch,
  };
}
