/**
 * The server's half of a PushGateway. `token` is `{ value, platform, canAlert }`, and `api` is the
 * client of the open account.
 */
export const pushRegistration = {
  register: (token, api) => api.PUT('/v1/me/push-token', { body: token }),
  unregister: ({ value }, api) => api.POST('/v1/push-token-removals', { body: { value } }),
};
