import { runTransaction } from '../../database/transaction.js';
import { createSinglePage } from '../../lib/pagination.js';
import { createPageSchema } from '../../lib/schemas.js';
import { calendarParamsSchema } from '../calendars/schemas.js';
import {
  deleteTerm,
  endTerm,
  handOverSlate,
  installMember,
  planHandOver,
  updateTerm,
} from './installationService.js';
import { listOfficers } from './officers.js';
import { getOfficeRoster } from './roster.js';
import {
  installationFieldsSchema,
  installationParamsSchema,
  officeChangesSchema,
  officeFieldsSchema,
  officeOrderSchema,
  officeParamsSchema,
  officeRosterSchema,
  officerSchema,
  slateChangeSchema,
  slateSchema,
  termUpdateSchema,
} from './schemas.js';
import { createOffice, removeOffice, reorderOffices, updateOffice } from './service.js';

const CALENDAR_PATH = '/v1/calendars/:calendarId';

export default async function registerOfficeRoutes(app) {
  /** Route options that run `changeRoster` in a transaction and respond with the new roster. */
  function createRosterRoute(changeRoster, schema) {
    return {
      schema: { ...schema, response: { 200: officeRosterSchema } },
      handler: ({ caller, params, body }) =>
        runTransaction(app.pool, async (client) => {
          await changeRoster(client, caller, { ...body, ...params });
          return getOfficeRoster(client, caller, params.calendarId);
        }),
    };
  }

  app.get(`${CALENDAR_PATH}/officers`, {
    config: { isPublic: true },
    schema: {
      operationId: 'listOfficers',
      params: calendarParamsSchema,
      response: { 200: createPageSchema(officerSchema) },
    },
    handler: ({ caller, params }) => listOfficers(app.pool, caller, params.calendarId),
  });

  app.get(`${CALENDAR_PATH}/offices`, {
    schema: {
      operationId: 'getOfficeRoster',
      params: calendarParamsSchema,
      response: { 200: officeRosterSchema },
    },
    handler: ({ caller, params }) => getOfficeRoster(app.pool, caller, params.calendarId),
  });

  app.post(
    `${CALENDAR_PATH}/offices`,
    createRosterRoute(createOffice, {
      operationId: 'createOffice',
      params: calendarParamsSchema,
      body: officeFieldsSchema,
    }),
  );

  app.patch(
    `${CALENDAR_PATH}/offices/:officeId`,
    createRosterRoute(updateOffice, {
      operationId: 'updateOffice',
      params: officeParamsSchema,
      body: officeChangesSchema,
    }),
  );

  app.delete(
    `${CALENDAR_PATH}/offices/:officeId`,
    createRosterRoute(removeOffice, { operationId: 'removeOffice', params: officeParamsSchema }),
  );

  app.put(
    `${CALENDAR_PATH}/office-order`,
    createRosterRoute(reorderOffices, {
      operationId: 'reorderOffices',
      params: calendarParamsSchema,
      body: officeOrderSchema,
    }),
  );

  app.post(
    `${CALENDAR_PATH}/offices/:officeId/installations`,
    createRosterRoute(installMember, {
      operationId: 'installMember',
      params: officeParamsSchema,
      body: installationFieldsSchema,
    }),
  );

  app.put(
    `${CALENDAR_PATH}/installations/:installationId`,
    createRosterRoute(updateTerm, {
      operationId: 'updateTerm',
      params: installationParamsSchema,
      body: termUpdateSchema,
    }),
  );

  app.post(
    `${CALENDAR_PATH}/installations/:installationId/end`,
    createRosterRoute(endTerm, { operationId: 'endTerm', params: installationParamsSchema }),
  );

  app.delete(
    `${CALENDAR_PATH}/installations/:installationId`,
    createRosterRoute(deleteTerm, { operationId: 'deleteTerm', params: installationParamsSchema }),
  );

  app.post(`${CALENDAR_PATH}/slate-previews`, {
    schema: {
      operationId: 'previewHandOver',
      params: calendarParamsSchema,
      body: slateSchema,
      response: { 200: createPageSchema(slateChangeSchema) },
    },
    async handler({ caller, params, body }) {
      const items = await runTransaction(app.pool, (client) =>
        planHandOver(client, caller, { ...body, ...params }),
      );
      return createSinglePage(items);
    },
  });

  app.post(
    `${CALENDAR_PATH}/slates`,
    createRosterRoute(handOverSlate, {
      operationId: 'handOverSlate',
      params: calendarParamsSchema,
      body: slateSchema,
    }),
  );
}
