import { useState } from 'react';
import { getTimeZoneName, US_TIME_ZONE_NAMES } from '../../lib/timeZones';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

/** Offers the US zones, and any other zone that `timeZone` has or started with. */
export function TimeZoneRow({ timeZone, hint, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [initialTimeZone] = useState(timeZone);
  const timeZones = new Set([...Object.keys(US_TIME_ZONE_NAMES), initialTimeZone, timeZone]);

  return (
    <>
      <ListRow
        title="Time zone"
        value={getTimeZoneName(timeZone)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Time zone"
        subtitle={hint}
        options={[...timeZones].map((value) => ({ value, label: getTimeZoneName(value) }))}
        value={timeZone}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
