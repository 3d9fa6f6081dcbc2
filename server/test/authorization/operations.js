import { readdirSync, readFileSync } from 'node:fs';
import { startTestServer } from '../support/testServer.js';

const ENTRIES_URL = new URL('entries/', import.meta.url);

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url)),
);

export function listOperations() {
  return Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
  );
}

/** Each file in entries/ maps an operationId to an Entry (see access.js) or to a list of them. */
export async function loadEntries() {
  const modules = await Promise.all(
    readdirSync(ENTRIES_URL).map((fileName) => import(new URL(fileName, ENTRIES_URL))),
  );
  return Object.assign({}, ...modules.map((module) => module.default));
}

/** The webhook secret requires the other gateway settings; the fake sender opens no connection. */
export function startServerWithWebhook() {
  return startTestServer({
    SMS_WEBHOOK_SECRET: crypto.randomUUID(),
    SMS_GATEWAY_URL: 'https://unused.invalid',
    SMS_GATEWAY_USERNAME: 'unused',
    SMS_GATEWAY_PASSWORD: 'unused',
    SMS_FROM: 'unused',
  });
}
