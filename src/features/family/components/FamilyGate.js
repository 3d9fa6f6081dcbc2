import { router, useLocalSearchParams } from 'expo-router';
import { NoticeScreen } from '../../../components/ui/NoticeScreen';
import { navigateBack } from '../../../lib/navigation';
import { useProfile } from '../../currentUser/api';
import { AccountScreenGate } from '../../profile/components/AccountScreenGate';

export const returnToFamily = () => router.dismissTo('/family');

/** An AccountScreenGate that also requires an adult. */
export function FamilyGate(gateProps) {
  const { data: profile } = useProfile();
  if (!profile || profile.isAdult) return <AccountScreenGate {...gateProps} />;
  return (
    <NoticeScreen
      icon="people"
      title="Family is for adults"
      message="A parent or guardian can add children from their own account."
      actionLabel="Go back"
      onAction={navigateBack}
    />
  );
}

/** An AccountScreenGate that renders `<Content profile dependent />` for the route's dependent. */
export function DependentGate(gateProps) {
  const { data: profile } = useProfile();
  const { dependentId } = useLocalSearchParams();
  const dependent = profile?.dependents.find(({ id }) => id === dependentId);
  if (!profile || dependent) return <AccountScreenGate dependent={dependent} {...gateProps} />;
  return (
    <NoticeScreen
      icon="people"
      title="Not in your family"
      message="This child was removed, or now has an account of their own."
      actionLabel="See your family"
      onAction={returnToFamily}
    />
  );
}
