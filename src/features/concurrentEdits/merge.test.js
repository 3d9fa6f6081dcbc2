import { listConcurrentChanges, mergeValues } from './merge';

const conflict = {
  baseValues: { version: 1, name: 'Base', address: 'Base', description: 'Base', schedule: 'Base' },
  storedValues: {
    version: 2,
    name: 'Theirs',
    address: 'Theirs',
    description: 'Base',
    schedule: 'Same',
  },
  editedValues: {
    version: 1,
    name: 'Mine',
    address: 'Base',
    description: 'Mine',
    schedule: 'Same',
  },
};

test('only a field that both sides changed to different values is a conflict', () => {
  expect(listConcurrentChanges(conflict)).toEqual([
    { name: 'name', isConflict: true },
    { name: 'address', isConflict: false },
  ]);
});

test('a merge keeps the changes of both sides and takes the stored version', () => {
  expect(mergeValues(conflict, { name: 'Theirs' })).toEqual({
    version: 2,
    name: 'Theirs',
    address: 'Theirs',
    description: 'Mine',
    schedule: 'Same',
  });
});
