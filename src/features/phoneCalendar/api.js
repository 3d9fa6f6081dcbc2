import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/context';
import { useDevicePermission } from '../../adapters/useDevicePermission';
import { fetchAllItems, readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { reconcileExports } from './reconcile';
import { createExportQuery, exportSelection } from './selection';

const SUBSCRIPTIONS_KEY = ['subscriptions'];

export const EXPORT_FAILURE_MESSAGE = 'This device’s calendar couldn’t be updated.';

export function useExportSelection() {
  return exportSelection.useStoreState((selection) => selection);
}

export function useExportQuery() {
  return useQuery(createExportQuery(useAccount(), useExportSelection()));
}

/** Keeps the Trestle calendar in step with each fetch of the selection. */
export function useExportEffects() {
  const account = useAccount();
  const adapters = useAdapters();
  const { data, dataUpdatedAt } = useExportQuery();
  const { status: permissionStatus } = useDevicePermission('phoneCalendar');
  const { reportFailure } = useFeedback();

  useEffect(() => {
    reconcileExports(account, adapters).catch(() => reportFailure(EXPORT_FAILURE_MESSAGE));
  }, [account, adapters, reportFailure, data, dataUpdatedAt, permissionStatus]);
}

/** The account's subscriptions as `{ id, calendarId }`; a null calendarId is all followed ones. */
export function useSubscriptions() {
  const { api, isGuest } = useAccount();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: SUBSCRIPTIONS_KEY,
    queryFn: () => fetchAllItems((query) => api.GET('/v1/me/subscriptions', { params: { query } })),
    enabled: !isGuest,
  });
}

/** Takes `{ calendarId, deliverUrl }`, and passes the subscription's address to `deliverUrl`. */
export function useSubscribe() {
  const { api, queryClient } = useAccount();
  return useMutation({
    async mutationFn({ calendarId, deliverUrl }) {
      const { url } = await readBody(api.POST('/v1/me/subscriptions', { body: { calendarId } }));
      await deliverUrl(url);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTIONS_KEY }),
  });
}

export function useRevokeSubscription() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (subscriptionId) =>
      api.DELETE('/v1/me/subscriptions/{subscriptionId}', { params: { path: { subscriptionId } } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTIONS_KEY }),
  });
}
