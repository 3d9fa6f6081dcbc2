import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../lib/limits';
import { createTextSchema } from '../../lib/textSchema';
import { getTimeZoneName } from '../../lib/timeZones';

export const VISIBILITIES = {
  public: {
    label: 'Public',
    description:
      'Anyone can see public events, when and where you meet, and officers’ first names.',
  },
  members: { label: 'Members only', description: 'Others see just the name, group and city.' },
};

export const INFO_FIELDS = {
  name: { label: 'Name' },
  description: { label: 'Description' },
  address: { label: 'Address' },
  meetingSchedule: { label: 'Meeting schedule' },
  timeZone: { label: 'Time zone', formatValue: getTimeZoneName },
  visibility: { label: 'Who can see it', formatValue: (value) => VISIBILITIES[value].label },
};

export const infoSchema = z.looseObject({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the chapter’s name.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  meetingSchedule: createTextSchema(MAX_NOTE_LENGTH),
});

export function getInfoValues(calendar) {
  const names = [...Object.keys(INFO_FIELDS), 'version'];
  return Object.fromEntries(names.map((name) => [name, calendar[name]]));
}
