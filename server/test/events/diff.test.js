import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diffEvents, mergeEvents } from '../../src/modules/events/diff.js';
import { EVENT_FIELDS } from '../support/fixtures.js';

const base = { ...EVENT_FIELDS, timeZone: 'America/Chicago' };
const TIMES = { startDate: '2027-03-13', startTime: '08:00', endTime: '09:00' };
const opening = { id: 'opening', title: 'Opening', ...TIMES };
const lunch = { id: 'lunch', title: 'Lunch', ...TIMES };

const listFields = (changes) => changes.map(({ field }) => field);
const createItinerary = (...agendaSessions) => ({ ...base, agendaSessions });

function mergeEdits(draftFields, storedFields, resolutions) {
  const [draft, stored] = [draftFields, storedFields].map((fields) => ({ ...base, ...fields }));
  return mergeEvents({ base, draft, stored, resolutions });
}

test('the diff lists only the changed fields', () => {
  assert.deepEqual(diffEvents(base, { ...base, title: 'Brunch' }), [
    { field: 'title', from: 'Pancake Breakfast', to: 'Brunch' },
  ]);
});

test('an empty value equals an absent one', () => {
  const emptyFields = { venue: { name: '', address: '' }, description: '', agendaSessions: [] };

  assert.deepEqual(diffEvents(base, { ...base, ...emptyFields }), []);
});

test('the derived end of an itinerary is not a change of its own', () => {
  const after = { ...createItinerary({ ...opening, endTime: '12:00' }), endTime: '12:00' };

  assert.deepEqual(listFields(diffEvents(createItinerary(opening), after)), [
    'agendaSessions.opening',
  ]);
});

test('a merge keeps changes to different fields', () => {
  const { fields, conflicts } = mergeEdits({ title: 'Brunch' }, { startTime: '09:00' });

  assert.deepEqual([fields.title, fields.startTime, conflicts], ['Brunch', '09:00', []]);
});

test('the same change on both sides is no conflict', () => {
  assert.deepEqual(mergeEdits({ title: 'Brunch' }, { title: 'Brunch' }).conflicts, []);
});

test('a start and an end conflict as one field', () => {
  const { conflicts } = mergeEdits({ startTime: '10:00' }, { endTime: '09:00' });

  assert.deepEqual(listFields(conflicts), ['schedule']);
});

test('resolutions pick a side per conflict', () => {
  const { fields } = mergeEdits(
    { title: 'Draft title', description: 'Draft text' },
    { title: 'Stored title', description: 'Stored text' },
    { title: 'stored', description: 'draft' },
  );

  assert.deepEqual([fields.title, fields.description], ['Stored title', 'Draft text']);
});

test('a merge keeps changes to different sessions', () => {
  const { fields } = mergeEvents({
    base: createItinerary(opening, lunch),
    draft: createItinerary({ ...opening, title: 'Grand Opening' }, lunch),
    stored: createItinerary(opening, { id: 'dance', title: 'Dance', ...TIMES }),
  });

  assert.deepEqual(
    fields.agendaSessions.map(({ title }) => title),
    ['Grand Opening', 'Dance'],
  );
});

test('editing a session that the other side removed is a conflict', () => {
  const { conflicts } = mergeEvents({
    base: createItinerary(opening, lunch),
    draft: createItinerary(opening, { ...lunch, title: 'Picnic' }),
    stored: createItinerary(opening),
  });

  assert.deepEqual(listFields(conflicts), ['agendaSessions.lunch']);
});
