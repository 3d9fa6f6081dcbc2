export const UNKNOWN_PLACE_MESSAGE = 'End the address with a US city and state, or a ZIP code.';
