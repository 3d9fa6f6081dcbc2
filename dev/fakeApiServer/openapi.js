import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import document from '../../server/openapi.json';

const SAMPLE_STRINGS = {
  uuid: '00000000-0000-4000-8000-000000000000',
  date: '2027-03-01',
  'date-time': '2027-03-01T18:00:00.000Z',
  email: 'sample@example.org',
  uri: 'https://example.org/',
};

const DOCUMENT_ID = 'openapi.json';
const AJV_OPTIONS = {
  strict: false,
  validateSchema: false,
  meta: false,
  inlineRefs: false,
  code: { optimize: false },
};

/** Points each `$ref` of `schema` at the document, so that a component is compiled only once. */
function qualifyReferences(schema) {
  return JSON.parse(JSON.stringify(schema), (key, value) =>
    key === '$ref' ? DOCUMENT_ID + value : value,
  );
}

function createValidator(options) {
  const ajv = addFormats(new Ajv({ ...AJV_OPTIONS, ...options }));
  ajv.addSchema({ components: document.components }, DOCUMENT_ID);
  const compiledSchemas = new WeakMap();

  return function validateValue(schema, value, description) {
    if (!compiledSchemas.has(schema)) {
      compiledSchemas.set(schema, ajv.compile(qualifyReferences(schema)));
    }
    const isValid = compiledSchemas.get(schema);
    if (!isValid(value))
      throw new Error(`${description} violates openapi.json: ${ajv.errorsText(isValid.errors)}`);
  };
}

export const validateBody = createValidator({});
/** Also converts the parameters' strings to their declared types. */
export const validateParameters = createValidator({ coerceTypes: 'array', useDefaults: true });

export const getJsonSchema = (bodyDefinition) =>
  bodyDefinition?.content?.['application/json']?.schema;

function createParameterSchema(parameters = []) {
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter((parameter) => parameter.required).map(({ name }) => name),
    additionalProperties: false,
  };
}

export const OPERATIONS = Object.entries(document.paths)
  // A literal segment takes precedence over a parameter.
  .sort(([a], [b]) => a.split('{').length - b.split('{').length)
  .flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      pathPattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      parameterSchema: createParameterSchema(operation.parameters),
      successStatus: Number(Object.keys(operation.responses)[0]),
      isPublic: operation.security.some((requirement) => !requirement.bearerToken),
    })),
  );

/** Returns the emptiest value that `schema` allows: null, zero, false and empty lists. */
export function createSample(schema) {
  if (schema.$ref) return createSample(document.components.schemas[schema.$ref.split('/').at(-1)]);

  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return createSample(alternatives.find(({ type }) => type === 'null') ?? alternatives[0]);
  if (!schema.type || schema.type.includes('null')) return null;
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, createSample(schema.properties[name])]),
      );
    case 'array':
      return [];
    case 'string':
      return SAMPLE_STRINGS[schema.format] ?? (schema.pattern ? '12:00' : 'Sample');
    case 'boolean':
      return false;
    default:
      return Math.max(0, schema.minimum ?? 0);
  }
}

/** Returns a sample of the named component schema, with `overrides` applied. */
export function buildSample(schemaName, overrides) {
  return { ...createSample(document.components.schemas[schemaName]), ...overrides };
}
