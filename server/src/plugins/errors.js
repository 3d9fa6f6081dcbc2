import fastifyPlugin from 'fastify-plugin';
import { ApiError, BadRequestError } from '../lib/errors.js';

const FRAMEWORK_ERROR_CODES = {
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'RATE_LIMITED',
};

const MAX_REPORTED_FIELD_COUNT = 20;

const CONNECTION_SYSCALLS = ['getaddrinfo', 'connect'];
// Socket errors, and the SQLSTATE classes for connection failure, exhaustion, timeout and shutdown.
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|08|53|57)/;
// pg reports these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|when trying to connect$|not queryable$|^Query read timeout$/;

function isConnectionError(error) {
  return (
    CONNECTION_SYSCALLS.includes(error.syscall) ||
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

function createValidationError(error) {
  const issues = error.validation.slice(0, MAX_REPORTED_FIELD_COUNT);
  const fields = issues.map(({ instancePath, message }) => ({
    field: instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
    message,
  }));
  const summary = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new BadRequestError('VALIDATION_FAILED', summary, { fields });
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) return createValidationError(error);
  if (error.statusCode < 500) {
    const code = FRAMEWORK_ERROR_CODES[error.statusCode] ?? 'BAD_REQUEST';
    return new ApiError(error.statusCode, code, error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(statusCode).type('application/json').send({ code, message, details });
}

export default fastifyPlugin(async (app) => {
  app.setErrorHandler(sendError);

  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ code: 'NOT_FOUND', message: 'No route matches the method and path' }),
  );
});
