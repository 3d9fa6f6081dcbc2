import { createMemoryStorage } from '../../dev/testing/fakeAdapters';
import { openAccountStorage } from './accountStorage';
import { createSegmentedStorage } from './segmentedStorage';

const VALUE = { title: 'List', items: Array.from({ length: 250 }, (_, id) => ({ id })) };
const CHANGED_VALUE = { ...VALUE, items: VALUE.items.with(249, { id: 'changed' }) };

async function openStorage(deviceStorage) {
  const accountStorage = await openAccountStorage(deviceStorage, 'first');
  return { deviceStorage, accountStorage, ...createSegmentedStorage(accountStorage, 'cache') };
}

async function createFilledStorage() {
  const storage = await openStorage(createMemoryStorage());
  await storage.writeValue(VALUE);
  return storage;
}

const readAfterRelaunch = async (deviceStorage) => (await openStorage(deviceStorage)).readValue();

test('a changed value is read back whole', async () => {
  const { deviceStorage, writeValue } = await createFilledStorage();

  await writeValue(CHANGED_VALUE);

  expect(await readAfterRelaunch(deviceStorage)).toEqual(CHANGED_VALUE);
});

test('a change to one item writes its segment and the root', async () => {
  const { deviceStorage, writeValue } = await createFilledStorage();
  const multiSet = jest.spyOn(deviceStorage, 'multiSet');

  await writeValue(CHANGED_VALUE);

  const writtenValues = multiSet.mock.calls.map(([[[, text]]]) => JSON.parse(text));
  expect(writtenValues).toMatchObject([CHANGED_VALUE.items.slice(200), { title: 'List' }]);
});

test('a replaced segment is removed', async () => {
  const { deviceStorage, writeValue } = await createFilledStorage();

  await writeValue(CHANGED_VALUE);

  expect(await deviceStorage.getAllKeys()).toHaveLength(4);
});

test('a failed write leaves the previous value', async () => {
  const { deviceStorage, writeValue } = await createFilledStorage();
  jest.spyOn(deviceStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));

  await expect(writeValue(CHANGED_VALUE)).rejects.toThrow('Disk is full');

  expect(await readAfterRelaunch(deviceStorage)).toEqual(VALUE);
});

test('a write after the account closes leaves the previous value', async () => {
  const { deviceStorage, accountStorage, writeValue } = await createFilledStorage();
  accountStorage.close();

  await writeValue(CHANGED_VALUE);

  expect(await readAfterRelaunch(deviceStorage)).toEqual(VALUE);
});

test('removing the value removes its segments', async () => {
  const { deviceStorage, removeValue } = await createFilledStorage();

  await removeValue();

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
