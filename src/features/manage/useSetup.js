import { defineAccountStore } from '../../api/accountStore';
import { useAccount } from '../../api/SessionProvider';
import { useIsAdvisor } from '../currentUser/api';
import { useManageSummary } from './api';

/** `field` is in the manage summary's `setup`, and `path` is relative to Manage. */
export const SETUP_STEPS = [
  {
    field: 'hasMeetingSchedule',
    path: 'info',
    icon: 'time-outline',
    title: 'Say when you meet',
    subtitle: 'And who can see the calendar',
  },
  {
    field: 'hasEvents',
    path: 'events',
    icon: 'calendar-outline',
    title: 'Add your events',
    subtitle: 'Type, paste or import them',
  },
  {
    field: 'hasInvited',
    path: 'invites',
    icon: 'qr-code-outline',
    title: 'Invite your members',
    subtitle: 'With a link or a QR code',
  },
  {
    field: 'hasOfficeRoles',
    path: 'offices/roles',
    icon: 'key-outline',
    title: 'Choose what officers can do',
    subtitle: 'Until then, an office is only a title',
  },
  {
    field: 'hasInstallations',
    path: 'offices/hand-over',
    icon: 'ribbon-outline',
    title: 'Install your officers',
    subtitle: 'Once they have joined',
  },
];

const hiddenSetupStore = defineAccountStore({
  name: 'hiddenSetups',
  initialState: { calendarIds: [] },
});

/** `remainingSteps` is empty unless the user is an advisor who has not hidden the steps. */
export function useSetup(calendarId) {
  const account = useAccount();
  const isAdvisor = useIsAdvisor(calendarId);
  const hiddenIds = hiddenSetupStore.useStoreState((state) => state.calendarIds);
  const isEnabled = isAdvisor && !hiddenIds.includes(calendarId);
  const setup = useManageSummary(calendarId, { enabled: isEnabled }).data?.setup;

  return {
    remainingSteps: isEnabled && setup ? SETUP_STEPS.filter(({ field }) => !setup[field]) : [],
    hideSetup: () =>
      hiddenSetupStore.getStore(account).setState({ calendarIds: [...hiddenIds, calendarId] }),
  };
}
