import { router } from 'expo-router';
import { RowGroup } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/FormScreen';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineBar } from '../../components/ui/OfflineBar';
import { Section } from '../../components/ui/Section';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { SingleFieldForm, useSingleFieldForm } from '../auth/components/SingleFieldForm';
import { NAME_FIELD } from '../auth/fields';
import { useUpdateProfile } from '../currentUser/api';
import { AccountScreenGate } from './components/AccountScreenGate';
import { useFinishScreen } from './useFinishScreen';

function DetailsForm({ profile }) {
  const form = useSingleFieldForm(NAME_FIELD, profile.displayName);
  const update = useUpdateProfile();
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const finishScreen = useFinishScreen('Name saved');

  async function saveName(changes) {
    await update.mutateAsync(changes);
    disableGuard();
    finishScreen();
  }

  return (
    <FormScreen
      overline="Account"
      title="Your details"
      description="This is the name your chapter sees."
    >
      <OfflineBar message="Go online to change your details" />
      <SingleFieldForm form={form} submitLabel="Save name" onSubmit={saveName} />
      <Section title="Email">
        <RowGroup>
          <ListRow
            title="Change email"
            subtitle={profile.email}
            onPress={() => router.push('/account/email')}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

export function DetailsScreen() {
  return <AccountScreenGate Content={DetailsForm} />;
}
