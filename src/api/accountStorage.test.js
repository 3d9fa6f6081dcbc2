import { createMemoryStorage } from '../../dev/testing/fakeAdapters';
import { openAccountStorage } from './accountStorage';

const LONG_TEXT = `a${'🥞'.repeat(600_000)}`;

async function writeValues(...values) {
  const deviceStorage = createMemoryStorage();
  const storage = await openAccountStorage(deviceStorage, 'first');
  for (const value of values) await storage.setItem('cache', value);
  return deviceStorage;
}

async function readValue(deviceStorage, accountKey = 'first') {
  return (await openAccountStorage(deviceStorage, accountKey)).getItem('cache');
}

test('a value of several chunks is read back whole', async () => {
  expect((await readValue(await writeValues(LONG_TEXT))) === LONG_TEXT).toBe(true);
});

test('no chunk ends inside a surrogate pair', async () => {
  const deviceStorage = await writeValues(LONG_TEXT);

  const entries = await deviceStorage.multiGet(await deviceStorage.getAllKeys());

  expect(entries.map(([, text]) => text.isWellFormed())).toEqual([true, true, true]);
});

test('a shorter value leaves nothing of the longer one', async () => {
  expect(await readValue(await writeValues(LONG_TEXT, 'short'))).toBe('short');
});

test('an account does not read the entries of another', async () => {
  expect(await readValue(await writeValues('private'), 'second')).toBeNull();
});
