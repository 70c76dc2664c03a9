import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLiveServices } from '../live.context';
import type { ViewerLinkList } from '../repositories/viewer-link.repository';

const VIEWER_LINKS_QUERY_KEY = ['viewer-links'];
const POLL_INTERVAL_MS = 3_000;

/** Returns the cached links, and keeps them current while `isPolling`. */
export function useViewerLinks(
  isPolling: boolean,
): UseQueryResult<ViewerLinkList> {
  return useQuery({
    queryKey: VIEWER_LINKS_QUERY_KEY,
    queryFn: useLiveServices().viewerLinks.listLinks,
    enabled: isPolling,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** A mutation that stays pending until the list shows its result. */
export function useViewerLinkMutation<Input, Result>(
  sendRequest: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: VIEWER_LINKS_QUERY_KEY }),
  });
}
