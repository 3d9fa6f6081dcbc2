import { readFileSync } from 'node:fs';

export const testLogins = JSON.parse(readFileSync(new URL('testLogins.json', import.meta.url)));
