import type { Endpoint, Page, ReplyOf } from '@pondok/core';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { offerFile } from '../device/files';
import { pathOf, request, type Args, type FileReply, type Result } from '../http';

export const POLL_MS = 10_000;
// Refetching a list means refetching every page scrolled through.
const MAX_POLLED_PAGES = 3;

export interface ReadOptions {
  enabled?: boolean;
  /** False for what should not change under a person's hands, such as a preview. */
  pollMs?: number | false;
  /** Not kept on the device, and dropped soon after use: searches, images, previews. */
  fleeting?: boolean;
  /** Shows the last result while the next loads, as a search should. */
  keepPrevious?: boolean;
  /** Asked for on opening however new the cached reply is, as waiting on `isFetchedAfterMount` needs. */
  fresh?: boolean;
}

function sharedOptions({ enabled = true, fleeting, keepPrevious, fresh }: ReadOptions): object {
  return {
    enabled,
    ...(fresh && { refetchOnMount: 'always' }),
    ...(fleeting && { meta: { fleeting }, gcTime: 60_000 }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

export function keyOf<E extends Endpoint>(target: E, args: Args<E> = {}): unknown[] {
  return [pathOf(target, args), args.body ?? null];
}

/** A reply, shown from the cache at once and refetched on focus and while the screen is visible. */
export function useReply<E extends Endpoint>(
  target: E,
  args: Args<E> = {},
  options: ReadOptions = {},
): UseQueryResult<Result<E>> {
  return useQuery({
    queryKey: keyOf(target, args),
    queryFn: () => request(target, args),
    subscribed: useIsFocused(),
    refetchInterval: options.pollMs ?? POLL_MS,
    ...sharedOptions(options),
  });
}

export interface Pages<Item, Reply = Page<Item>> {
  /** Undefined until the first page is known. */
  items: Item[] | undefined;
  /** The first page whole, for what a list carries beside its items. */
  first: Reply | undefined;
  error: Error | null;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

export function usePages<E extends Endpoint>(
  target: E,
  args: Args<E> = {},
  options: ReadOptions = {},
): Pages<ItemOf<E>, ReplyOf<E>> {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    {
      queryKey: [...keyOf(target, args), 'pages'],
      queryFn: ({ pageParam }) =>
        request(target, {
          ...args,
          query: { ...args.query, cursor: pageParam } as never,
        }) as Promise<Page<ItemOf<E>>>,
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      subscribed: useIsFocused(),
      refetchInterval: ({ state }) =>
        (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGES && (options.pollMs ?? POLL_MS),
      ...sharedOptions(options),
    },
  );
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    items,
    first: data?.pages[0] as ReplyOf<E> | undefined,
    error,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
    refetch,
  };
}

/** A copy of a cached reply with one record replaced, or the reply itself if it is not in there. */
function withRecord(cached: unknown, record: { id: string }): unknown {
  if (typeof cached !== 'object' || cached === null) return cached;
  if ('id' in cached && cached.id === record.id) return { ...cached, ...record };
  let copy: object | undefined;
  for (const [name, value] of Object.entries(cached)) {
    const replaced = withRecord(value, record);
    if (replaced === value) continue;
    copy = Object.assign(copy ?? (Array.isArray(cached) ? [...cached] : { ...cached }), {
      [name]: replaced,
    });
  }
  return copy ?? cached;
}

/** A changed record shows everywhere at once; what derives from it follows from the server. */
export function showChange(client: QueryClient, reply?: unknown): void {
  const isRecord = typeof reply === 'object' && reply !== null && 'id' in reply;
  for (const { queryKey, state, meta } of isRecord ? client.getQueryCache().getAll() : []) {
    if (meta?.image) continue;
    const changed = withRecord(state.data, reply as { id: string });
    if (changed !== state.data) client.setQueryData(queryKey, changed);
  }
  void client.invalidateQueries({ predicate: ({ meta }) => !meta?.image });
}

export type Action<E extends Endpoint> = UseMutationResult<Result<E>, Error, Args<E>>;

/** A write. A refusal refreshes too, since it often means that someone else acted first. */
export function useAction<E extends Endpoint>(target: E): Action<E> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (args: Args<E>) => request(target, args),
    meta: { movesRoster: /^\/(students|deposits|school|users\/:id\/erase)/.test(target.path) },
    onSettled: (reply) => showChange(client, reply),
  });
}

/** Fetches a file and offers it: the share sheet on a phone, a download on the web. */
export async function download<E extends Endpoint & { download: string }>(
  target: E,
  args: Args<E> = {},
): Promise<void> {
  const { name, type, bytes } = (await request(target, args)) as FileReply;
  await offerFile(name, type, bytes);
}
