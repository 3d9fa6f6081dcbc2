import { useState } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { PushPermissionBanner } from '../../notificationPermission/PushPermissionBanner';
import { DefaultRemindersRow } from '../../reminders/components/DefaultRemindersRow';

const DIGEST_OPTIONS = [
  { value: 'none', label: 'Off' },
  { value: 'weekly', label: 'Weekly', description: 'The week ahead' },
  { value: 'monthly', label: 'Monthly', description: 'The month ahead' },
];

function DigestRow({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = DIGEST_OPTIONS.find((option) => option.value === value);
  return (
    <>
      <ListRow title="Email digest" value={label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title="Email digest"
        subtitle="Events from the calendars you follow."
        isOpen={isOpen}
        options={DIGEST_OPTIONS}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function NotificationsSection({ values, onChange }) {
  return (
    <Section title="Notifications">
      <PushPermissionBanner />
      <RowGroup>
        <SwitchRow
          title="New events"
          isOn={values.notifyNew}
          onChange={(notifyNew) => onChange({ notifyNew })}
        />
        <SwitchRow
          title="Changes and cancellations"
          isOn={values.notifyChanges}
          onChange={(notifyChanges) => onChange({ notifyChanges })}
        />
        <DigestRow value={values.digest} onChange={(digest) => onChange({ digest })} />
        <DefaultRemindersRow
          value={values.defaultReminders}
          onChange={(defaultReminders) => onChange({ defaultReminders })}
        />
      </RowGroup>
    </Section>
  );
}
