import { useMutation } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { useApi, useSession } from '../../api/SessionProvider';

export function usePasswordSignIn() {
  const api = useApi();
  const session = useSession();
  return useMutation({
    async mutationFn(credentials) {
      const { token, user } = await readBody(api.POST('/v1/auth/password', { body: credentials }));
      await session.signIn({ token, userId: user.id });
    },
  });
}

export function useSignOut() {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn: () => api.POST('/v1/auth/sign-out'),
    // The device signs out even when the server cannot be told.
    onSettled: () => session.signOut(),
  });
}
