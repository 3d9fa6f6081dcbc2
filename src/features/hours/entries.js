import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { MAX_NAME_LENGTH } from '../../lib/limits';
import { formatCount } from '../../lib/text';
import { createTextSchema } from '../../lib/textSchema';

export const HOURS_STEP = 0.25;
export const MAX_ENTRY_HOURS = 200;
// Someone can be present without earning hours.
export const MIN_HOURS_BY_SOURCE = { attendance: 0, manual: HOURS_STEP };

const ERROR_MESSAGES = {
  FUTURE_DATE: 'Pick today or an earlier date.',
  NOT_ACTIVE_MEMBER: 'Someone you picked is no longer a member.',
  NOT_FOUND: 'Someone else already removed this.',
  OCCURRENCE_CANCELLED: 'This event was cancelled.',
  OCCURRENCE_NOT_STARTED: 'This event hasn’t started yet.',
};

export const formatHours = (hours) => formatCount(hours, 'hour');

/** Returns NaN unless `text` is a decimal number. Some decimal keypads offer only a comma. */
export function parseHours(text) {
  return /^\s*(?=[.,]?\d)\d*[.,]?\d{0,2}\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function createEntryFormSchema(source) {
  const minHours = MIN_HOURS_BY_SOURCE[source];
  const hoursSchema = z
    .number('Enter a number, like 2.5.')
    .min(minHours, `Enter at least ${formatHours(minHours)}.`)
    .max(MAX_ENTRY_HOURS, `Enter ${formatHours(MAX_ENTRY_HOURS)} or fewer.`)
    .multipleOf(HOURS_STEP, 'Use quarter hours, like 2.25, 2.5 or 2.75.');
  return z.object({
    title: createTextSchema(MAX_NAME_LENGTH).min(1, 'Say what the hours were for.'),
    date: z.string(),
    hours: z.string().transform(parseHours).pipe(hoursSchema),
  });
}

export function describeRecorder({ recordedByName, correctedByName, version }) {
  const [recorder, corrector] = [recordedByName, correctedByName].map(
    (name) => name ?? 'a former member',
  );
  const isCorrectedByOther = version > 1 && corrector !== recorder;
  return `Recorded by ${recorder}${isCorrectedByOther ? `, corrected by ${corrector}` : ''}`;
}

export function getEntryErrorMessage(error) {
  if (error.code !== 'VERSION_CONFLICT') return getErrorMessage(error, ERROR_MESSAGES);

  const { correctedByName, hours, title } = error.details;
  return `${correctedByName ?? 'Someone'} just changed this to ${formatHours(hours)} for ${title}. Try again if you still want your change.`;
}

/** Shows a failed save in a react-hook-form form, beside the date if that is its cause. */
export function showEntryError(setError, error) {
  setError(error.code === 'FUTURE_DATE' ? 'date' : 'root', {
    message: getEntryErrorMessage(error),
  });
}

export function createRemovalConfirmation({ displayName, title, hours, source }) {
  const consequences = [
    hours > 0 && `lose ${formatHours(hours)}`,
    source === 'attendance' && 'no longer be marked present',
  ];
  return {
    title: 'Remove this entry?',
    message: `${displayName} will ${consequences.filter(Boolean).join(' and ')} for ${title}.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}
