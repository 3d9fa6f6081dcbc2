import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/context';

/**
 * Asks for the camera on mount. `status` is undefined until the user answers, and is read again when
 * the app returns from Settings.
 */
export function useCameraPermission() {
  const { qrScanner } = useAdapters();
  const [requestCount, setRequestCount] = useState(0);
  const { data: status } = useQuery({
    queryKey: ['cameraPermission', requestCount],
    queryFn: () => qrScanner.getPermissionStatus(),
    enabled: requestCount > 0,
    staleTime: 0,
    gcTime: 0,
  });

  const requestPermission = useCallback(
    () => qrScanner.requestPermission().finally(() => setRequestCount((count) => count + 1)),
    [qrScanner],
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  return { status, requestPermission };
}
