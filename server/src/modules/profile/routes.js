import { profileChangesSchema, profileSchema } from './schemas.js';
import { getProfile, updateProfile } from './service.js';

export default async function registerProfileRoutes(app) {
  app.get('/v1/me', {
    schema: { operationId: 'getProfile', response: { 200: profileSchema } },
    handler: ({ caller }) => getProfile(app.pool, caller),
  });

  app.patch('/v1/me', {
    schema: {
      operationId: 'updateProfile',
      body: profileChangesSchema,
      response: { 200: profileSchema },
    },
    handler: ({ caller, body }) => updateProfile(app.pool, caller, body),
  });
}
