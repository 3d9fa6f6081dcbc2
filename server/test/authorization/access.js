/**
 * @typedef {object} Entry Who may call an operation, and a valid request for it.
 * @property {string[]} [allowed] The groups of callers.js that succeed. Default: every caller.
 * @property {string[]} [denied] The groups that are refused in any case.
 * @property {string[]} [visibleTo] Callers outside these groups get 404. Default: none does.
 * @property {boolean} [isPublic] Otherwise a caller without an account gets 401.
 * @property {number} [refusalStatus] What the remaining callers get. Default: 403.
 * @property {Function} [setUp] Runs once with the scenario, before the first request.
 * @property {object | Function} [params] Overrides pathParameters.js.
 * @property {object | Function} [query]
 * @property {object | Function} [body]
 *
 * A function in `params`, `query` or `body` runs for each caller, with the scenario and `user`: the
 * caller, or a new user in place of a caller without an account.
 */

export const PUBLIC = { isPublic: true };
export const SIGNED_IN = {};
export const VIEWERS = { visibleTo: ['viewer'] };
export const MEMBERS = { allowed: ['member'] };
export const EDITORS = { allowed: ['officer', 'advisor'] };
export const ADVISORS = { allowed: ['advisor'] };
export const ADMINS = { allowed: ['admin'] };
export const OWNER = { visibleTo: ['owner'] };

export const SUCCESS = '2xx';

export function getExpectedStatus(entry, { groups, token }) {
  const isExcludedBy = (list) => list && !list.some((group) => groups.includes(group));

  if (!token && !entry.isPublic) return 401;
  if (isExcludedBy(entry.visibleTo)) return 404;
  if (isExcludedBy(entry.allowed)) return entry.refusalStatus ?? 403;
  if (entry.denied?.some((group) => groups.includes(group))) return 403;
  return SUCCESS;
}

export function getFamily({ callers }) {
  const guardian = callers.find(({ name }) => name === 'guardian');
  return { guardian, dependent: guardian.dependent };
}

/** For an operation on behalf of `userId`: entries for the caller, the member and the dependent. */
export function createOwnUserEntries(entry) {
  return [
    { ...entry, params: ({ user }) => ({ userId: user.id }) },
    { ...entry, allowed: ['owner'], params: ({ member }) => ({ userId: member.id }) },
    {
      ...entry,
      allowed: ['guardian'],
      params: (scenario) => ({ userId: getFamily(scenario).dependent.id }),
    },
  ];
}
