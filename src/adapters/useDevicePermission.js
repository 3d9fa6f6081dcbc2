import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from './context';

/**
 * The permission of the adapter `adapterName`, read again whenever the app returns from Settings.
 * `status` is undefined until the first read; `requestPermission` resolves to whether it is granted.
 */
export function useDevicePermission(adapterName) {
  const adapter = useAdapters()[adapterName];
  const queryClient = useQueryClient();
  const queryKey = ['devicePermission', adapterName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermissionStatus(),
    staleTime: 0,
  });

  async function requestPermission() {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus === 'granted';
  }

  return { status, requestPermission };
}
