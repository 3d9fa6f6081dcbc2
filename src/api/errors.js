export class ApiError extends Error {
  /** `status` is 0 when no response arrived. */
  constructor(status, { code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

const COMMON_MESSAGES = {
  NETWORK_ERROR: 'We can’t reach Trestle right now. Check your connection and try again.',
  SERVICE_UNAVAILABLE: 'Trestle is having trouble right now. Try again in a minute.',
  RATE_LIMITED: 'That was a lot of tries at once. Wait a minute and try again.',
  UNAUTHENTICATED: 'Sign in again to continue.',
  PERMISSION_REQUIRED: 'You don’t have permission to do that. Ask an advisor.',
  MEMBERSHIP_REQUIRED: 'Only members of this chapter can do that.',
  NOT_FOUND: 'This was removed, or it’s for members only.',
  VALIDATION_FAILED: 'Something you entered wasn’t accepted. Check it and try again.',
  PAYLOAD_TOO_LARGE: 'That’s too large to send.',
};

/** Returns the user's wording for `error`. A feature passes the messages of its own codes. */
export function getErrorMessage(error, featureMessages = {}) {
  return (
    featureMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? 'Something went wrong. Try again.'
  );
}

/** True if the same request may succeed later. A proxy's error page has SERVICE_UNAVAILABLE. */
export function isTransientError({ status, code }) {
  return [0, 408, 429].includes(status) || status >= 500 || code === 'SERVICE_UNAVAILABLE';
}

/** True if the API says that the resource is gone, or that the caller may not have it. */
export function isAccessError(error) {
  return [403, 404].includes(error.status) && !isTransientError(error);
}
