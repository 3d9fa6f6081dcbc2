import { createEventFixture, createUser } from '../support/fixtures.js';
import { CALLERS } from './callers.js';
import { PATH_PARAMETERS } from './pathParameters.js';

const PATH_PLACEHOLDER = /\{(\w+)\}/g;

/**
 * Returns an event fixture with `callers`. `privateText` is the calendar's description and the
 * title of its events, so a response that contains it discloses the calendar's content.
 */
export async function createScenario(server, visibility, callerNames = Object.keys(CALLERS)) {
  const privateText = crypto.randomUUID();
  const calendarFields = { visibility, description: privateText };
  const fixture = await createEventFixture(server, { title: privateText }, calendarFields);

  const callers = await Promise.all(
    Object.entries(CALLERS)
      .filter(([name]) => callerNames.includes(name))
      .map(async ([name, { groups, create: createCaller }]) => ({
        ...(await createCaller({ server, ...fixture })),
        name,
        groups: visibility === 'public' ? [...groups, 'viewer'] : groups,
      })),
  );
  return { server, ...fixture, privateText, callers, defaultParams: {} };
}

async function getDefaultParameter(scenario, name) {
  scenario.defaultParams[name] ??= await PATH_PARAMETERS[name](scenario);
  return scenario.defaultParams[name];
}

/** Returns the `{ params, query, body, headers }` of `entry` for `caller`. */
export async function createRequest({ path }, entry, scenario, caller) {
  const context = { ...scenario, user: caller.token ? caller : await createUser(scenario.server) };
  const resolveValue = (value) => (typeof value === 'function' ? value(context) : value);

  const overrides = (await resolveValue(entry.params)) ?? {};
  const params = {};
  for (const [, name] of path.matchAll(PATH_PLACEHOLDER)) {
    params[name] =
      (await resolveValue(overrides[name])) ?? (await getDefaultParameter(scenario, name));
  }

  return {
    params,
    query: await resolveValue(entry.query),
    body: await resolveValue(entry.body),
    headers: caller.headers ?? { authorization: `Bearer ${caller.token}` },
  };
}

/** Sends the request of `entry` for `caller`, and returns the response. */
export async function callOperation(operation, entry, scenario, caller) {
  const { params, ...request } = await createRequest(operation, entry, scenario, caller);
  const url = operation.path.replace(PATH_PLACEHOLDER, (_, name) => params[name]);
  const response = await scenario.server.app.inject({ ...request, method: operation.method, url });

  // Only a successful write can change a resource, after which the next caller needs a new one.
  if (operation.method !== 'get' && response.statusCode < 300) scenario.defaultParams = {};
  return response;
}
