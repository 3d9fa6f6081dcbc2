import assert from 'node:assert/strict';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailSender } from '../../src/adapters/mailSender.js';
import { createPushSender } from '../../src/adapters/pushSender.js';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/time.js';
import { claimDeliveries } from '../../src/modules/deliveries/repository.js';
import { fanOutPendingBatches } from '../../src/modules/notifications/fanOut.js';
import { createEditor } from '../support/eventEdits.js';
import { createEventFixture } from '../support/fixtures.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import {
  cancelFixture,
  createFollower,
  listNotifications,
  listTitles,
  putAnswer,
  registerPushToken,
} from '../support/notificationFixtures.js';
import { createOfficeFixture, EXPIRED_TERM } from '../support/officeFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const CANCELLED_TITLE = 'Cancelled: Pancake Breakfast';
const RELAY_BATCH_LIMIT = 100;

/** Connects the real pushSender to a relay that answers with `statusCode`, or fails each push with `error`. */
async function startRelay(t, behavior) {
  const relay = { entries: [], statusCode: 200, error: null, ...behavior };
  const url = await startLoopbackServer(t, async (request, response) => {
    const { notifications } = await json(request);
    if (notifications.length > RELAY_BATCH_LIMIT) return response.writeHead(400).end();

    relay.entries.push(...notifications);
    const logs = notifications
      .filter(() => relay.error)
      .map(({ notif_id }) => ({
        notif_id,
        type: 'failed-push',
        token: '****',
        error: relay.error,
      }));
    return response.writeHead(relay.statusCode).end(JSON.stringify({ success: 'ok', logs }));
  });
  const { sendPushes } = createPushSender({ ...server.config, PUSH_RELAY_URL: url });
  t.mock.method(server.adapters.pushSender, 'sendPushes', sendPushes);
  return relay;
}

/** Connects the real mailSender to an SMTP server that reads each mail, and refuses it while `isFailing`. */
async function startSmtpServer(t, behavior) {
  const smtp = { mails: [], isFailing: false, ...behavior };
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      smtp.mails.push(await simpleParser(stream));
      callback(smtp.isFailing ? new Error('Try again later') : null);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => smtpServer.close());

  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  const { sendMail } = createMailSender({ ...server.config, SMTP_URL });
  t.mock.method(server.adapters.mailSender, 'sendMail', sendMail);
  return smtp;
}

/** Cancels an event that the member is going to. With `platform`, the member has a push token. */
async function createCancellation({ platform, canAlert, ...eventFields } = {}) {
  const fixture = await createEventFixture(server, eventFields);
  await putAnswer(server, fixture.member, fixture.occurrence);
  await server.runQueuedJobs();
  const token =
    platform && (await registerPushToken(server, fixture.member, { platform, canAlert }));
  assert.equal((await cancelFixture(server, fixture)).statusCode, 200);
  return { ...fixture, token };
}

async function runSendersAfter(minuteCount) {
  server.clock.setTime(addMilliseconds(server.clock.getTime(), minuteCount * MINUTE_MS));
  await server.runJob('sendPushes');
  await server.runJob('sendMails');
}

test('iOS gets one push that both alerts and starts the background task', async (t) => {
  const relay = await startRelay(t);
  const { member, occurrence, token } = await createCancellation({ platform: 'ios' });

  const [{ id }] = await listNotifications(server, member);

  const [alert, ...otherEntries] = relay.entries;
  assert.deepEqual(alert, {
    notif_id: alert.notif_id,
    tokens: [token],
    platform: 1,
    topic: 'org.trestle.app',
    push_type: 'alert',
    content_available: true,
    priority: 'high',
    sound: 'default',
    collapse_id: id,
    title: CANCELLED_TITLE,
    message: 'Sat, Mar 13, 8:00 AM CST\nTallgrass Chapter',
    data: {
      tag: id,
      body: { notificationId: id, userId: member.id, path: `/occurrences/${occurrence.id}` },
    },
  });
  assert.deepEqual(otherEntries, []);
});

test('iOS without the alert permission gets a background push', async (t) => {
  const relay = await startRelay(t);
  await createCancellation({ platform: 'ios', canAlert: false });

  await server.runQueuedJobs();

  assert.deepEqual(
    relay.entries.map((push) => [
      push.push_type,
      push.content_available,
      push.priority,
      push.title,
    ]),
    [['background', true, 'normal', undefined]],
  );
});

for (const [platform, expected] of Object.entries({
  ios: [undefined, 'passive', undefined],
  android: [undefined, undefined, 'terms'],
})) {
  test(`the midnight push about a term is silent on ${platform}`, async (t) => {
    const relay = await startRelay(t);
    const { officer } = await createOfficeFixture(server, EXPIRED_TERM);
    await registerPushToken(server, officer, { platform });

    await server.runJob('evaluateTerms');
    await server.runQueuedJobs();

    const [{ sound, interruption_level, android }] = relay.entries;
    assert.deepEqual([sound, interruption_level, android?.notification.channel_id], expected);
  });
}

test('Android gets a tagged alert and then a data message', async (t) => {
  const relay = await startRelay(t);
  const { member } = await createCancellation({ platform: 'android' });

  const [{ id }] = await listNotifications(server, member);

  assert.deepEqual(
    relay.entries.map(({ platform, title, android }) => [platform, title, android]),
    [
      [2, CANCELLED_TITLE, { collapse_key: id, notification: { tag: id, channel_id: 'updates' } }],
      [2, undefined, { collapse_key: 'sync' }],
    ],
  );
});

for (const [platform, error] of [
  ['ios', 'Unregistered'],
  ['android', 'Requested entity was not found.'],
]) {
  test(`the relay error "${error}" removes the token, and the change goes by mail`, async (t) => {
    const relay = await startRelay(t, { error });
    const smtp = await startSmtpServer(t);
    await createCancellation({ platform });

    await server.runQueuedJobs();
    await runSendersAfter(60);

    assert.equal(relay.entries.length, 1);
    assert.deepEqual(
      smtp.mails.map(({ subject }) => subject),
      [CANCELLED_TITLE],
    );
  });
}

for (const failure of [{ statusCode: 503 }, { error: 'max capacity reached' }]) {
  test(`a push that fails with ${JSON.stringify(failure)} repeats with backoff and one collapse id`, async (t) => {
    const relay = await startRelay(t, failure);
    const { member } = await createCancellation({ platform: 'ios' });
    const [{ id }] = await listNotifications(server, member);

    const attemptCounts = [];
    for (const minuteCount of [1, 1, 3]) {
      await runSendersAfter(minuteCount);
      attemptCounts.push(relay.entries.length);
    }
    Object.assign(relay, { statusCode: 200, error: null });
    await runSendersAfter(1);
    await runSendersAfter(60);

    assert.deepEqual(attemptCounts, [1, 2, 2]);
    assert.deepEqual(
      relay.entries.map((entry) => entry.collapse_id),
      [id, id, id],
    );
  });
}

test('a restoration does not overtake a cancellation that waits for a retry', async (t) => {
  const relay = await startRelay(t, { statusCode: 503 });
  const fixture = await createCancellation({ platform: 'ios' });
  await server.runQueuedJobs();
  Object.assign(relay, { statusCode: 200, entries: [] });

  await createEditor(server, fixture).sendStatusChange(fixture.occurrence, 'restore');
  await server.runQueuedJobs();
  await runSendersAfter(2);

  const titles = relay.entries.flatMap(({ title }) => title ?? []);
  assert.deepEqual(titles, [CANCELLED_TITLE, 'Back on: Pancake Breakfast']);
});

test('a refused mail is sent again with the same Message-ID', async (t) => {
  const smtp = await startSmtpServer(t, { isFailing: true });
  const { member } = await createCancellation();
  const [{ id }] = await listNotifications(server, member);

  smtp.isFailing = false;
  await runSendersAfter(2);
  await runSendersAfter(60);

  const expectedId = `<notification.${id}@localhost>`;
  assert.deepEqual(
    smtp.mails.map(({ messageId }) => messageId),
    [expectedId, expectedId],
  );
});

test('a title with HTML and a line break stays text in the subject and the body', async (t) => {
  const smtp = await startSmtpServer(t);
  await createCancellation({ title: '<b>Pie</b>\r\nBcc: x@example.org' });

  await server.runQueuedJobs();

  const [{ subject, html, bcc }] = smtp.mails;
  assert.equal(subject, 'Cancelled: <b>Pie</b> Bcc: x@example.org');
  assert.equal(bcc, undefined);
  assert.doesNotMatch(html, /<b>/);
});

test('two workers send each of 120 devices one alert, within the relay’s batch limit', async (t) => {
  const relay = await startRelay(t);
  const { calendarId } = await createCancellation();
  const tokens = [];
  while (tokens.length < 120) {
    tokens.push(await registerPushToken(server, await createFollower(server, { calendarId })));
  }

  for (const jobName of ['fanOutChanges', 'sendPushes']) {
    await Promise.all([1, 2].map(() => server.runJob(jobName, { calendarId })));
  }

  const alerts = relay.entries.filter(({ title }) => title);
  assert.deepEqual(alerts.flatMap((alert) => alert.tokens).sort(), tokens.sort());
});

test('a fan-out whose connection ends before its commit leaves one inbox item', async () => {
  const { calendarId, member } = await createCancellation();
  const client = await server.pool.connect();
  await client.query('begin');
  await fanOutPendingBatches(client, calendarId);

  client.release(true);

  assert.deepEqual(await listTitles(server, member), [CANCELLED_TITLE, 'New: Pancake Breakfast']);
});

test('a push that a worker claimed and never sent goes out after two minutes', async (t) => {
  const relay = await startRelay(t);
  const { calendarId } = await createCancellation({ platform: 'ios' });
  await server.runJob('fanOutChanges', { calendarId });
  await claimDeliveries(server.pool, { channel: 'push', now: server.clock.getTime(), limit: 1 });

  await runSendersAfter(2);

  assert.equal(relay.entries[0].title, CANCELLED_TITLE);
});

test('a delivery that has failed for four days is dropped', async (t) => {
  const relay = await startRelay(t, { statusCode: 503 });
  await createCancellation({ platform: 'ios' });
  await server.runQueuedJobs();

  server.clock.setTime('2027-03-05T19:00:00Z');
  await server.runJob('expireDeliveries');
  await runSendersAfter(1);

  assert.equal(relay.entries.length, 1);
});
