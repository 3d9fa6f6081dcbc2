import { router } from 'expo-router';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatPhoneNumber } from '../../../lib/phone';
import { formatList, joinPhrases } from '../../../lib/text';
import { useSignInMethods } from '../../auth/api';
import { PROVIDER_NAMES } from '../providers';

const VERIFIED_BADGE = { label: 'Verified', icon: 'checkmark', tone: 'success' };
const OPTED_OUT_BADGE = { label: 'Texts off', icon: 'close', tone: 'danger' };

function PhoneRow({ profile: { phone, smsOptOut } }) {
  const openPhoneScreen = () => router.push('/account/phone');
  if (!phone) return <ListRow title="Phone number" value="Add" onPress={openPhoneScreen} />;

  const title = formatPhoneNumber(phone);
  const subtitle = smsOptOut ? 'Reply START to get texts again.' : null;
  const badge = smsOptOut ? OPTED_OUT_BADGE : VERIFIED_BADGE;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinPhrases([title, badge.label, subtitle])}
      trailing={<Badge {...badge} />}
      onPress={openPhoneScreen}
    />
  );
}

export function SecuritySection({ profile }) {
  const hasTexts = useSignInMethods().data?.hasTexts ?? false;
  return (
    <Section title="Security">
      <RowGroup>
        {(hasTexts || profile.phoneVerified) && <PhoneRow profile={profile} />}
        {(hasTexts || profile.twoStep) && (
          <SwitchRow
            title="Two-step sign-in"
            isOn={profile.twoStep}
            onChange={() => router.push('/account/two-step')}
          />
        )}
        {(profile.twoStep || profile.needsTwoStepReview) && (
          <ListRow
            title="Recovery codes"
            value={`${profile.recoveryCodeCount} left`}
            onPress={() => router.push('/account/recovery-codes')}
          />
        )}
        <ListRow
          title="Password"
          value={profile.hasPassword ? 'Change' : 'Add'}
          onPress={() => router.push('/account/password')}
        />
        {profile.providers.length > 0 && (
          <ListRow
            title="Connected accounts"
            value={formatList(profile.providers.map((provider) => PROVIDER_NAMES[provider]))}
            onPress={() => router.push('/account/connected')}
          />
        )}
        <ListRow title="Signed-in devices" onPress={() => router.push('/account/devices')} />
      </RowGroup>
    </Section>
  );
}
