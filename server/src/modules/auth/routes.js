import { z } from 'zod';
import { emailSchema } from '../../lib/schemas.js';
import { profileSchema } from '../profile/schemas.js';
import { signInWithPassword } from './service.js';

// High enough for a whole chapter behind one Wi-Fi address.
const SIGN_IN_RATE_LIMIT = { max: 300, timeWindow: '1 minute' };

export default async function registerAuthRoutes(app) {
  app.post('/v1/auth/password', {
    config: { isPublic: true, rateLimit: SIGN_IN_RATE_LIMIT },
    schema: {
      operationId: 'signInWithPassword',
      body: z.object({ email: emailSchema, password: z.string().min(1).max(200) }),
      response: { 200: z.object({ token: z.string(), user: profileSchema }) },
    },
    handler: ({ caller, body }) =>
      signInWithPassword(app.pool, app.tokenSigner, { ...body, now: caller.now }),
  });
}
