import { createMemoryStorage } from '../../dev/testing/fakeAdapters';
import { openAccountStorage } from './accountStorage';
import { PERSISTED_QUERY, restoreQueryClient } from './queryClient';

const ITEMS = Array.from({ length: 50 }, (_, id) => ({ id, title: 'Unchanged' }));

async function openCache(deviceStorage) {
  const cache = await restoreQueryClient(await openAccountStorage(deviceStorage, 'first'));
  cache.stopPersisting();
  return cache;
}

test('a cache of 20 queries does not write an unchanged list again', async () => {
  const deviceStorage = createMemoryStorage();
  const { queryClient, saveCache } = await openCache(deviceStorage);
  for (let index = 0; index < 20; index += 1) {
    await queryClient.query({ ...PERSISTED_QUERY, queryKey: [index], queryFn: () => ITEMS });
  }
  await saveCache();
  const multiSet = jest.spyOn(deviceStorage, 'multiSet');

  await saveCache();

  expect(JSON.stringify(multiSet.mock.calls)).not.toContain('Unchanged');
});

test('a cache whose query list is in a segment, as version 1.0.0 wrote it, is restored', async () => {
  const state = { data: ITEMS, dataUpdatedAt: Date.now(), status: 'success' };
  const clientState = { mutations: [], queries: { segmentNames: ['queryCache/a'] } };
  const deviceStorage = createMemoryStorage();
  await deviceStorage.multiSet([
    [
      'trestle/first/queryCache#0',
      JSON.stringify({ buster: '', timestamp: Date.now(), clientState }),
    ],
    ['trestle/first/queryCache/a#0', JSON.stringify([{ queryKey: [1], queryHash: '[1]', state }])],
  ]);

  const { queryClient } = await openCache(deviceStorage);

  expect(queryClient.getQueryData([1])).toEqual(ITEMS);
});
