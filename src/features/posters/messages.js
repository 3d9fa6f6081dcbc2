export const PICKER_ERROR_MESSAGE = 'We couldn’t open that picture. Choose a JPEG, PNG or PDF.';
export const MISSING_POSTER_MESSAGE = 'This poster is no longer available. Add it again.';

export const UPLOAD_ERROR_MESSAGES = {
  NETWORK_ERROR: 'The poster didn’t upload. Check your connection and retry.',
  PAYLOAD_TOO_LARGE: 'That file is over 10 MB. Choose a smaller one.',
  UNSUPPORTED_POSTER_FORMAT: 'That file isn’t a JPEG, PNG or PDF. Choose another.',
  POSTER_UNREADABLE: 'That file is damaged or incomplete. Save it again, or choose another.',
  POSTER_PASSWORD_PROTECTED: 'That PDF needs a password. Save a copy without one and try again.',
  POSTER_TOO_MANY_PIXELS: 'That picture is over 50 megapixels. Choose a smaller one.',
  UPLOAD_LIMIT_REACHED: 'You’ve added a lot of posters today. Try again tomorrow.',
};
