import { getErrorMessage } from '../../api/errors';
import { formatTerm } from './terms';

const ERROR_MESSAGES = {
  OFFICE_LIMIT_REACHED: 'A calendar can have up to 60 offices. Remove one first.',
  OFFICE_ORDER_INCOMPLETE: 'Another advisor just added an office. Check the order and save again.',
  NOT_FOUND: 'That member, office or role was just removed. Check your choices and try again.',
};

export function getOfficeErrorMessage(error) {
  const { code, details } = error;
  if (code === 'TERM_OVERLAP') {
    return `${details.displayName} is already ${details.title} for ${formatTerm(details)}. Change that term, or pick other dates.`;
  }
  if (code === 'TERM_CHANGED') {
    return `Another advisor just changed this term to ${formatTerm(details)}. Save again to use your dates.`;
  }
  return getErrorMessage(error, ERROR_MESSAGES);
}
