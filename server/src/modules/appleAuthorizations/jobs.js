import { rethrowUnlessPermanent } from '../../adapters/deliveryError.js';
import { deleteAuthorization, listUnusedAuthorizations, saveAuthorization } from './repository.js';

async function storeAppleAuthorization({ pool, adapters }, { clientId, authorizationCode }) {
  const tokens = await adapters.appleTokenClient
    .exchangeCode({ clientId, authorizationCode })
    .catch(rethrowUnlessPermanent);
  if (tokens) await saveAuthorization(pool, { clientId, ...tokens });
}

/** Covers a deleted account, a disconnected Apple identity and an abandoned sign-up. */
async function revokeUnusedAppleAuthorizations({ pool, adapters: { appleTokenClient, clock } }) {
  if (!appleTokenClient) return;

  for (const authorization of await listUnusedAuthorizations(pool, clock.getTime())) {
    await appleTokenClient.revokeToken(authorization).catch(rethrowUnlessPermanent);
    await deleteAuthorization(pool, authorization);
  }
}

export const jobs = { storeAppleAuthorization, revokeUnusedAppleAuthorizations };
export const schedules = { revokeUnusedAppleAuthorizations: '25 * * * *' };
