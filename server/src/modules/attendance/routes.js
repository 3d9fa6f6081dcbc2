import { runTransaction } from '../../database/transaction.js';
import { hourEntrySchema } from '../hours/schemas.js';
import { occurrenceParamsSchema } from '../occurrences/schemas.js';
import { attendanceFieldsSchema, attendanceParamsSchema, attendanceSchema } from './schemas.js';
import { getAttendance, recordAttendance } from './service.js';

export default async function registerAttendanceRoutes(app) {
  app.get('/v1/occurrences/:occurrenceId/attendance', {
    schema: {
      operationId: 'getAttendance',
      params: occurrenceParamsSchema,
      response: { 200: attendanceSchema },
    },
    handler: ({ caller, params }) => getAttendance(app.pool, caller, params.occurrenceId),
  });

  app.put('/v1/occurrences/:occurrenceId/attendance/:userId', {
    schema: {
      operationId: 'recordAttendance',
      description: 'Marks a member present. An existing entry is returned unchanged.',
      params: attendanceParamsSchema,
      body: attendanceFieldsSchema,
      response: { 200: hourEntrySchema },
    },
    handler: ({ caller, params, body }) =>
      runTransaction(app.pool, (client) =>
        recordAttendance(client, caller, { ...params, ...body }),
      ),
  });
}
