import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { BadRequestError } from '../../lib/errors.js';

const TEXTABLE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Converts a number as typed to E.164. Other +1 countries and premium ranges are refused. */
export function parseTextableNumber(text) {
  const number = parsePhoneNumberFromString(text.normalize('NFKC'), 'US');
  if (!number?.isValid()) {
    throw new BadRequestError('INVALID_PHONE', 'phone is not a valid phone number');
  }
  if (number.country !== 'US' || number.ext || !TEXTABLE_TYPES.includes(number.getType())) {
    throw new BadRequestError('UNSUPPORTED_PHONE', 'phone is not a US geographic number');
  }
  return number.number;
}
