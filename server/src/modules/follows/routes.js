import { noContentSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import { deleteFollow } from './repository.js';
import { followCalendar } from './service.js';

const followRouteSchema = { params: calendarParamsSchema, response: { 204: noContentSchema } };

export default async function registerFollowRoutes(app) {
  app.put('/v1/me/follows/:calendarId', {
    schema: { operationId: 'followCalendar', ...followRouteSchema },
    async handler({ caller, params }, reply) {
      await followCalendar(app.pool, caller, params.calendarId);
      reply.code(204);
    },
  });

  app.delete('/v1/me/follows/:calendarId', {
    schema: { operationId: 'unfollowCalendar', ...followRouteSchema },
    async handler({ caller, params }, reply) {
      await deleteFollow(app.pool, { userId: caller.userId, calendarId: params.calendarId });
      reply.code(204);
    },
  });
}
