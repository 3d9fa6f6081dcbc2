import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { ORGANIZATIONS } from '../../calendars/organizations';
import { FOLLOWED_SCOPE } from '../calendarRows';

const OPTIONS = [
  { value: null, label: 'All groups', shortLabel: 'All groups' },
  { value: FOLLOWED_SCOPE, label: 'Groups you follow', shortLabel: 'Following' },
  ...Object.entries(ORGANIZATIONS).map(([value, { name, shortName }]) => ({
    value,
    label: name,
    shortLabel: shortName,
  })),
];

/** `scope` is an organization, FOLLOWED_SCOPE, or null for every calendar. */
export function OrganizationFilter({ scope, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = OPTIONS.find(({ value }) => value === scope).shortLabel;

  return (
    <>
      <Button
        size="small"
        icon="options-outline"
        label={label}
        accessibilityLabel={`${label}, filter calendars`}
        tone={scope ? 'inverse' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Show calendars from"
        isOpen={isOpen}
        options={OPTIONS}
        value={scope}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
