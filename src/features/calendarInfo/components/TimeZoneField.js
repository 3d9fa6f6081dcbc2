import { useController } from 'react-hook-form';
import { RowGroup } from '../../../components/ui/Card';
import { TimeZoneRow } from '../../../components/ui/TimeZoneRow';

export function TimeZoneField({ control }) {
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;

  return (
    <RowGroup>
      <TimeZoneRow
        timeZone={value}
        hint="For new events and officers’ terms. Existing events keep their times."
        onChange={onChange}
      />
    </RowGroup>
  );
}
