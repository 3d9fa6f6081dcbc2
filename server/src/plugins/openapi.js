import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorSchema } from '../lib/schemas.js';

const BEARER_SECURITY = { bearerToken: [] };

/** Parsing strips undeclared properties, so a response cannot leak a column by accident. */
function compileSerializer({ schema }) {
  let compiledSchema;
  return (body) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(body));
  };
}

function describeRoute(document) {
  const { schema, route } = document;
  return jsonSchemaTransform({
    ...document,
    schema: schema && {
      ...schema,
      security: route.config?.isPublic ? [{}, BEARER_SECURITY] : [BEARER_SECURITY],
      response: { ...schema.response, default: errorSchema },
    },
  });
}

export default fastifyPlugin(async (app) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trestle API', version: '1' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
});
