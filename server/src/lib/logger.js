import pino from 'pino';

export function createLogger({ LOG_LEVEL }) {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      // URLs can hold tokens and codes, so only the route pattern is logged.
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      // The other properties of a pg error quote row values, such as an email address.
      err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
    },
  });
}
