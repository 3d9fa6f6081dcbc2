import { getErrorMessage } from '../../api/errors';
import {
  formatLengthError,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
} from '../../lib/limits';
import { RULE_ERROR_MESSAGES } from '../recurrence/useRulePreview';

const SCHEDULE_ERROR_MESSAGES = {
  ...RULE_ERROR_MESSAGES,
  END_BEFORE_START: 'The event can’t end before it starts.',
  EVENT_TOO_LONG: 'An event can last up to 366 days.',
};

const FORM_ERROR_MESSAGES = {
  VERSION_CONFLICT:
    'Someone else changed this event while you were editing. Reopen it to see their version.',
};

function checkLength(text, maxLength) {
  return text.trim().length > maxLength ? formatLengthError(maxLength) : undefined;
}

/** Returns a message per invalid text field. The server checks the schedule. */
export function validateFields({ title, venue, description }) {
  const errors = {
    title: title.trim() === '' ? 'Give the event a title.' : checkLength(title, MAX_NAME_LENGTH),
    venueName: checkLength(venue.name, MAX_NAME_LENGTH),
    venueAddress: checkLength(venue.address, MAX_ADDRESS_LENGTH),
    description: checkLength(description, MAX_DESCRIPTION_LENGTH),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

/** Assigns a failed publish to the schedule, or else to the whole form. */
export function convertPublishError(error) {
  const scheduleMessage = SCHEDULE_ERROR_MESSAGES[error.code];
  return scheduleMessage
    ? { schedule: scheduleMessage }
    : { form: getErrorMessage(error, FORM_ERROR_MESSAGES) };
}
