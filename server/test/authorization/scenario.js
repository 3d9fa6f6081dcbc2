import { createEventFixture, createUser } from '../support/fixtures.js';
import { CALLERS } from './callers.js';
import { PATH_PARAMETERS } from './pathParameters.js';

/**
 * Returns an event fixture with `callers`. `privateText` is the calendar's description and the
 * title of its events, so a response that contains it discloses the calendar's content.
 */
export async function createScenario(server, visibility) {
  const privateText = crypto.randomUUID();
  const calendarFields = { visibility, description: privateText };
  const fixture = await createEventFixture(server, { title: privateText }, calendarFields);

  const callers = await Promise.all(
    Object.entries(CALLERS).map(async ([name, { groups, create: createCaller }]) => ({
      ...(await createCaller({ server, ...fixture })),
      name,
      groups: visibility === 'public' ? [...groups, 'viewer'] : groups,
    })),
  );
  return { server, ...fixture, privateText, callers };
}

/** Builds the request of `entry` for `caller`, sends it and returns the response. */
export async function callOperation({ method, path }, entry, scenario, caller) {
  const context = { ...scenario, user: caller.token ? caller : await createUser(scenario.server) };
  const resolveValue = (value) => (typeof value === 'function' ? value(context) : value);

  const params = { ...PATH_PARAMETERS, ...(await resolveValue(entry.params)) };
  let url = path;
  for (const [placeholder, name] of path.matchAll(/\{(\w+)\}/g)) {
    url = url.replace(placeholder, await resolveValue(params[name]));
  }

  return scenario.server.app.inject({
    method,
    url,
    query: await resolveValue(entry.query),
    body: await resolveValue(entry.body),
    headers: caller.headers ?? { authorization: `Bearer ${caller.token}` },
  });
}
