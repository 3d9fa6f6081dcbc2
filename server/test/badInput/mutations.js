import { openApiDocument } from '../authorization/operations.js';
import { listBadUploads, listBadValues } from './values.js';

const PARAMETER_LOCATIONS = { path: 'params', query: 'query' };
const EXAMPLE_STRINGS = ['2027-03-13', '09:00', '0b0e9d52-8c1f-4f3a-a6d7-52c9e1f4b8a3'];

/** Follows a reference, and takes the non-null alternative of a nullable schema. */
function resolveSchema(schema) {
  if (schema.$ref) return openApiDocument.components.schemas[schema.$ref.split('/').at(-1)];
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

/** Returns a minimal valid value, so that the fields inside an optional one can be reached. */
function createExample(unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.type === 'array') return [createExample(schema.items)];
  if (schema.type === 'object') {
    const { required = [], properties } = schema;
    return Object.fromEntries(required.map((name) => [name, createExample(properties[name])]));
  }
  return schema.minimum ?? EXAMPLE_STRINGS.find((text) => new RegExp(schema.pattern).test(text));
}

/**
 * Lists the mutations of the property `name` and of everything inside it. Each has a `description`,
 * and `apply(parent)`, which returns a changed copy of the object or list that holds the property.
 */
function listPropertyMutations(name, unresolvedSchema, validParent) {
  const schema = resolveSchema(unresolvedSchema);
  const validValue = validParent?.[name] ?? createExample(schema);
  const setValue = (parent, value) =>
    Object.assign(Array.isArray(parent) ? [] : {}, parent, { [name]: value });

  const ownMutations = listBadValues(name, schema, validValue).map((value) => ({
    description: `${name} = ${JSON.stringify(value)?.slice(0, 60)}`,
    apply: (parent) => setValue(parent, value),
  }));
  const childSchemas = schema.items ? [schema.items] : (schema.properties ?? {});
  const childMutations = Object.entries(childSchemas)
    .flatMap(([childName, childSchema]) =>
      listPropertyMutations(childName, childSchema, validValue),
    )
    .map(({ description, apply }) => ({
      description: `${name}.${description}`,
      apply: (parent) => setValue(parent, apply(parent[name] ?? validValue)),
    }));
  return [...ownMutations, ...childMutations];
}

function listBodyMutations({ requestBody }, validRequest) {
  if (validRequest.body instanceof FormData) {
    return listBadUploads().map((body, index) => ({
      description: `body = upload ${index}`,
      apply: (request) => ({ ...request, body }),
    }));
  }
  const schema = requestBody?.content['application/json'].schema;
  return schema ? listPropertyMutations('body', schema, validRequest) : [];
}

/** Lists the mutations of a request `{ params, query, body }` to an operation of openapi.json. */
export function listMutations(operation, validRequest) {
  const parameterMutations = (operation.parameters ?? []).flatMap((parameter) => {
    const location = PARAMETER_LOCATIONS[parameter.in];
    return listPropertyMutations(parameter.name, parameter.schema).map(
      ({ description, apply }) => ({
        description: `${location}.${description}`,
        apply: (request) => ({ ...request, [location]: apply(request[location] ?? {}) }),
      }),
    );
  });
  return [...parameterMutations, ...listBodyMutations(operation, validRequest)];
}

export function combineMutations(first, second) {
  return {
    description: `${first.description} and ${second.description}`,
    apply: (request) => second.apply(first.apply(request)),
  };
}
