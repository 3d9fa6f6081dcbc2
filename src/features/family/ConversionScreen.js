import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { getFirstName } from '../../lib/text';
import { LegalLinks } from '../auth/components/LegalLinks';
import { EMAIL_FIELD } from '../auth/fields';
import { ContactChange } from '../profile/components/ContactChange';
import { useRefreshFamily } from './api';
import { DependentGate, returnToFamily } from './components/FamilyGate';

const DEPENDENT_EMAIL_FIELD = {
  ...EMAIL_FIELD,
  errorMessages: {
    GUARDIAN_BLOCKED: 'You can’t do this yet. Talk to one of the chapter’s advisors.',
  },
  inputProps: { ...EMAIL_FIELD.inputProps, label: 'Their email', autoComplete: 'off' },
};

function Conversion({ dependent }) {
  const refreshFamily = useRefreshFamily();
  const firstName = getFirstName(dependent.displayName);
  const path = `/v1/me/dependents/${dependent.id}/conversion`;

  function leaveScreen() {
    refreshFamily();
    returnToFamily();
  }

  return (
    <ContactChange
      overline="Family"
      title={`Give ${firstName} an account`}
      description={`We’ll email ${firstName} a code to enter here. After that, you no longer manage their profile. This can’t be undone.`}
      field={DEPENDENT_EMAIL_FIELD}
      path={path}
      confirmationPath={`${path}/confirm`}
      submitLabel="Send code"
      successMessage={`${firstName} can now sign in`}
      onFinish={leaveScreen}
    >
      <LegalLinks prefix={`You and ${firstName} agree to the`} />
      <Section title="What changes">
        <RowGroup>
          <ListRow
            icon="ribbon-outline"
            title="Their history stays"
            subtitle="Chapters, offices, RSVPs and service hours."
          />
          <ListRow
            icon="phone-portrait-outline"
            title="They take over"
            subtitle="They RSVP from their own phone."
          />
          <ListRow
            icon="eye-off-outline"
            title="Guardians step back"
            subtitle="To keep seeing members-only events, join the chapter yourself."
          />
        </RowGroup>
      </Section>
    </ContactChange>
  );
}

export function ConversionScreen() {
  return <DependentGate requiresRecentSignIn Content={Conversion} />;
}
