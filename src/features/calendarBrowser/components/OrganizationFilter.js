import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { ORGANIZATIONS } from '../../calendars/organizations';

const OPTIONS = [
  { value: null, label: 'All groups' },
  ...Object.entries(ORGANIZATIONS).map(([value, { name }]) => ({ value, label: name })),
];

export function OrganizationFilter({ organization, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = organization ? ORGANIZATIONS[organization].shortName : 'All groups';

  return (
    <>
      <Button
        size="small"
        icon="options-outline"
        label={label}
        accessibilityLabel={`${label}, filter by organization`}
        tone={organization ? 'inverse' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Show calendars from"
        isOpen={isOpen}
        options={OPTIONS}
        value={organization}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
