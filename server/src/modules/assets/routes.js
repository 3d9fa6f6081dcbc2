import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { PAGE_ROUTE_OPTIONS } from '../../lib/webPage.js';

export default async function registerAssetRoutes(app) {
  await app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, '../../../assets'),
    serve: false,
    maxAge: '1d',
  });

  app.get('/assets/:fileName', PAGE_ROUTE_OPTIONS, ({ params }, reply) =>
    reply.sendFile(params.fileName),
  );
}
