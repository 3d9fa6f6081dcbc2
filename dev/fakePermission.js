/** The permission methods of a fake adapter. `permission.answer` is the reply to the prompt. */
export function createFakePermission(status) {
  const permission = { status, answer: 'granted', requestCount: 0 };
  return {
    permission,
    getPermissionStatus: async () => permission.status,
    async requestPermission() {
      permission.requestCount += 1;
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    },
  };
}
