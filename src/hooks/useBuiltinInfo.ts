import {
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { BuiltinInfo } from '../ai/builtinContract';
import type { BackendClient } from '../api/backendClient';
import { fetchBuiltinInfo } from '../api/builtinProvider';
import { useBackendClient } from '../context/AccountContext';
import { useIsOnline } from './useIsOnline';

/** How long consent is checked against the cached vendor before the server is asked again. */
const CACHE_DURATION_MS = 60_000;

export function getBuiltinInfoQuery(
  client: BackendClient,
): FetchQueryOptions<BuiltinInfo> {
  return {
    queryKey: ['builtinInfo'],
    queryFn: () => fetchBuiltinInfo(client),
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
  };
}

export function useBuiltinInfo(
  isEnabled: boolean,
): UseQueryResult<BuiltinInfo> {
  const isOnline = useIsOnline();
  return useQuery({
    ...getBuiltinInfoQuery(useBackendClient()),
    enabled: isEnabled && isOnline,
  });
}
