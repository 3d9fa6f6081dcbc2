import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import { EVENT_FIELDS, fetchBody } from '../support/fixtures.js';
import { createOfficeFixture } from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

// New York changes to daylight saving time during this term, and Honolulu does not.
const TERM = { termStart: '2027-03-05', termEnd: '2027-03-20' };
const HONOLULU = {
  city: 'Honolulu',
  state: 'HI',
  startsAt: new Date('2027-03-05T10:00:00Z'),
  endsAt: new Date('2027-03-21T10:00:00Z'),
};
const NEW_YORK = {
  city: 'New York',
  state: 'NY',
  startsAt: new Date('2027-03-05T05:00:00Z'),
  endsAt: new Date('2027-03-21T04:00:00Z'),
};

const createFixtureIn = ({ city, state }) => createOfficeFixture(server, TERM, { city, state });

async function getPublishStatus({ officer, calendarUrl }, instant) {
  server.clock.setTime(instant);
  return (await server.request(officer, 'POST', `${calendarUrl}/events`, EVENT_FIELDS)).statusCode;
}

function runJobAt(instant, offsetMs) {
  server.clock.setTime(addMilliseconds(instant, offsetMs));
  return server.runJob('evaluateTerms');
}

async function listTransitions({ offices }) {
  const { rows } = await server.pool.query(
    'select kind, recorded_at from term_transitions where installation_id = $1 order by kind',
    [offices[0].installations[0].id],
  );
  return rows.map((row) => `${row.kind} ${row.recorded_at}`);
}

for (const location of [HONOLULU, NEW_YORK]) {
  const { city, startsAt, endsAt } = location;

  test(`without the job, permissions start at midnight of termStart in ${city}`, async () => {
    const fixture = await createFixtureIn(location);

    assert.equal(await getPublishStatus(fixture, addMilliseconds(startsAt, -1)), 403);
    assert.equal(await getPublishStatus(fixture, startsAt), 201);
  });

  test(`without the job, permissions end at the midnight after termEnd in ${city}`, async () => {
    const fixture = await createFixtureIn(location);

    assert.equal(await getPublishStatus(fixture, addMilliseconds(endsAt, -1)), 201);
    assert.equal(await getPublishStatus(fixture, endsAt), 403);
  });
}

test('the job records the start of a term at 00:05 in the zone of each calendar', async () => {
  const newYorkFixture = await createFixtureIn(NEW_YORK);
  const honoluluFixture = await createFixtureIn(HONOLULU);

  for (const { startsAt } of [NEW_YORK, HONOLULU]) {
    await runJobAt(startsAt, -55 * MINUTE_MS);
    await runJobAt(startsAt, 5 * MINUTE_MS);
  }

  assert.deepEqual(await listTransitions(newYorkFixture), ['began 2027-03-05T05:05:00.000Z']);
  assert.deepEqual(await listTransitions(honoluluFixture), ['began 2027-03-05T10:05:00.000Z']);
});

test('the job records the end of a term on the day after termEnd', async () => {
  const fixture = await createFixtureIn(NEW_YORK);

  await runJobAt(NEW_YORK.endsAt, -55 * MINUTE_MS);
  await runJobAt(NEW_YORK.endsAt, 5 * MINUTE_MS);

  assert.deepEqual(await listTransitions(fixture), ['ended 2027-03-21T04:05:00.000Z']);
});

test('concurrent and later runs of the job record a transition once', async () => {
  const fixture = await createFixtureIn(NEW_YORK);

  await Promise.all([1, 2].map(() => runJobAt(NEW_YORK.startsAt, 5 * MINUTE_MS)));
  await runJobAt(NEW_YORK.startsAt, DAY_MS);

  assert.deepEqual(await listTransitions(fixture), ['began 2027-03-05T05:05:00.000Z']);
});

test('a term that is extended after its end is recorded at its new end', async () => {
  const fixture = await createFixtureIn(NEW_YORK);
  await runJobAt(NEW_YORK.endsAt, 5 * MINUTE_MS);
  const extension = { ...TERM, termEnd: '2027-03-30', baseTerm: TERM };
  await fetchBody(server, fixture.advisor, 'PUT', fixture.installationUrl, extension);

  await runJobAt(NEW_YORK.endsAt, 10 * DAY_MS);

  assert.deepEqual(await listTransitions(fixture), ['ended 2027-03-31T04:00:00.000Z']);
});

test('the job skips the term of a member who was removed', async () => {
  const fixture = await createOfficeFixture(server);
  const removalUrl = `${fixture.calendarUrl}/members/${fixture.officer.id}/remove`;
  await fetchBody(server, fixture.advisor, 'POST', removalUrl, { isBlocked: true });

  await server.runJob('evaluateTerms');

  assert.deepEqual(await listTransitions(fixture), []);
});

test('the job catches up after an outage of three days', async () => {
  const fixture = await createFixtureIn(NEW_YORK);

  await runJobAt(NEW_YORK.startsAt, 3 * DAY_MS);

  assert.deepEqual(await listTransitions(fixture), ['began 2027-03-08T05:00:00.000Z']);
});

test('the job ignores a term that is entered as history', async () => {
  const pastTerm = { termStart: '2026-01-01', termEnd: '2026-06-30' };
  const fixture = await createOfficeFixture(server, pastTerm);

  await server.runJob('evaluateTerms');

  assert.deepEqual(await listTransitions(fixture), []);
});
