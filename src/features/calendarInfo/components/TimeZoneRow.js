import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { getTimeZoneName, US_TIME_ZONE_NAMES } from '../../../lib/timeZones';

export function TimeZoneRow({ control }) {
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const timeZones = [...new Set([...Object.keys(US_TIME_ZONE_NAMES), value])];

  return (
    <>
      <RowGroup>
        <ListRow title="Time zone" value={getTimeZoneName(value)} onPress={() => setIsOpen(true)} />
      </RowGroup>
      <OptionSheet
        title="Time zone"
        subtitle="For new events and officers’ terms. Existing events keep their times."
        options={timeZones.map((timeZone) => ({
          value: timeZone,
          label: getTimeZoneName(timeZone),
        }))}
        value={value}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
