import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches the queries under `queryKeys` and resolves when they settle. */
export function useRefreshQueries(...queryKeys) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
