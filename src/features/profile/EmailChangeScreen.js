import { EMAIL_FIELD } from '../auth/fields';
import { AccountScreenGate } from './components/AccountScreenGate';
import { ContactChange } from './components/ContactChange';

const NEW_EMAIL_FIELD = {
  ...EMAIL_FIELD,
  inputProps: { ...EMAIL_FIELD.inputProps, label: 'New email' },
};

function EmailChange({ profile }) {
  return (
    <ContactChange
      overline="Account"
      title="Change your email"
      description={`You keep using ${profile.email} until you confirm the new address.`}
      field={NEW_EMAIL_FIELD}
      path="/v1/me/email-change"
      submitLabel="Send code"
      successMessage="Email changed"
    />
  );
}

export function EmailChangeScreen() {
  return <AccountScreenGate requiresRecentSignIn Content={EmailChange} />;
}
