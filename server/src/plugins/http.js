import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

export default fastifyPlugin(async (app) => {
  // @fastify/helmet would build this middleware anew for each request.
  const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );

  // A route that reads a file passes its own `limits.fileSize` to `request.file`.
  await app.register(multipart, { limits: { files: 1, fields: 10 } });

  // A route opts in with `config.rateLimit`. Counts are per client address and per process.
  await app.register(rateLimit, { global: false });

  if (app.config.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: app.config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
  }

  // Responses depend on the caller. A cacheable route overwrites this header.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
});
