import { api, mediaIdOf, MINUTE_MS } from '@pondok/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request, type ApiError, type FileReply } from '../http';
import { POLL_MS } from './hooks';

// Few enough to pass as a function's arguments.
const BYTES_PER_CALL = 8192;

function dataUriOf({ type, bytes }: FileReply): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += BYTES_PER_CALL) {
    text += String.fromCharCode(...bytes.subarray(start, start + BYTES_PER_CALL));
  }
  return `data:${type};base64,${btoa(text)}`;
}

/**
 * A stored image as a data uri. It lives only in the account's cache in memory, so sign-out leaves
 * nothing behind. Asking for the next image of a queue fetches it ahead.
 */
export function useStoredImage(
  url: string | null | undefined,
  { thumbnail = false } = {},
): UseQueryResult<string, ApiError> {
  return useQuery<string, ApiError>({
    queryKey: ['image', url, thumbnail],
    queryFn: async () => {
      const params = { id: mediaIdOf(url!) };
      return dataUriOf(await request(thumbnail ? api.getThumbnail : api.getImage, { params }));
    },
    enabled: Boolean(url),
    staleTime: 'static',
    gcTime: MINUTE_MS,
    refetchInterval: ({ state }) => state.error?.code === 'offline' && POLL_MS,
    meta: { image: true, fleeting: true },
  });
}
