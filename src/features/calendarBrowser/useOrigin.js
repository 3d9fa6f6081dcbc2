import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/context';
import { defineAccountStore } from '../../api/accountStore';
import { useAccount } from '../../api/SessionProvider';
import { useProfile, useUpdateProfile } from '../currentUser/api';

const originSettings = defineAccountStore({
  name: 'origin',
  initialState: { guestHomeGeo: null, prefersHomeGeo: false },
});

async function readDeviceLocation(location) {
  const permissionStatus = await location.getPermissionStatus();
  // Location services can be off although the permission is granted.
  const position =
    permissionStatus === 'granted' ? await location.getPosition().catch(() => null) : null;
  return { permissionStatus, position };
}

/** The point that distances are measured from: the device's position, or a ZIP code's centroid. */
export function useOrigin() {
  const account = useAccount();
  const { location } = useAdapters();
  const { data: profile } = useProfile();
  const updateProfile = useUpdateProfile();
  const settingsStore = originSettings.getStore(account);
  const { guestHomeGeo, prefersHomeGeo } = originSettings.useStoreState((state) => state);
  const deviceQuery = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: () => readDeviceLocation(location),
    staleTime: 0,
  });

  const deviceRequest = useMutation({
    async mutationFn() {
      await location.requestPermission();
      settingsStore.setState({ prefersHomeGeo: false });
      return (await deviceQuery.refetch()).data;
    },
  });

  async function saveHomeGeo(place) {
    if (!account.isGuest) await updateProfile.mutateAsync({ homeZipCode: place.zipCode });
    settingsStore.setState({ guestHomeGeo: account.isGuest ? place : null, prefersHomeGeo: true });
  }

  const homeGeo = profile?.homeGeo ?? guestHomeGeo;
  const position = deviceQuery.data?.position ?? null;
  return {
    point: prefersHomeGeo ? (homeGeo ?? position) : (position ?? homeGeo),
    homeGeo,
    isLoading: deviceQuery.isPending,
    isPermissionBlocked: deviceQuery.data?.permissionStatus === 'blocked',
    deviceRequest,
    saveHomeGeo,
  };
}
