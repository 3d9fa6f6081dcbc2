import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailSender } from '../../src/adapters/mailSender.js';
import { createButtonBlock, createParagraphBlock, renderMail } from '../../src/lib/mailLayout.js';

const MAIL = {
  to: 'maya@example.org',
  ...renderMail(
    { PUBLIC_URL: 'https://trestle.example.org' },
    {
      subject: 'Zoë’s event',
      blocks: [
        createParagraphBlock('<b>Pie</b>'),
        createButtonBlock('Open', 'https://trestle.example.org/a'),
      ],
    },
  ),
};

/** Returns the mail as the SMTP server received it. */
async function sendThroughSmtp(t, mail, { timeoutMs = 10_000, ...handlers } = {}) {
  let receivedMail;
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      receivedMail = await simpleParser(stream);
      callback();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => smtpServer.close());

  const mailSender = createMailSender({
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'hello@example.org',
    SEND_TIMEOUT_MS: timeoutMs,
  });
  await mailSender.sendMail(mail);
  return receivedMail;
}

test('a mail arrives with a text part and an escaped HTML part', async (t) => {
  const { from, subject, text, html } = await sendThroughSmtp(t, MAIL);

  assert.deepEqual(
    [from.value, subject],
    [[{ name: 'Trestle', address: 'hello@example.org' }], 'Zoë’s event'],
  );
  assert.equal(text.trim(), 'Zoë’s event\n\n<b>Pie</b>\n\nOpen: https://trestle.example.org/a');
  assert.match(html, /&lt;b&gt;Pie&lt;\/b&gt;/);
});

test('custom headers and messageId arrive', async (t) => {
  const mail = {
    ...MAIL,
    headers: { 'Auto-Submitted': 'auto-generated' },
    messageId: '<1@example.org>',
  };

  const { headers, messageId } = await sendThroughSmtp(t, mail);

  assert.deepEqual(
    [headers.get('auto-submitted'), messageId],
    ['auto-generated', '<1@example.org>'],
  );
});

test('a line break in the subject adds no header', async (t) => {
  const { headers } = await sendThroughSmtp(t, { ...MAIL, subject: 'Pie\r\nX-Injected: 1' });

  assert.equal(headers.has('x-injected'), false);
});

for (const [responseCode, isPermanent] of [
  [550, true],
  [451, false],
]) {
  test(`reply code ${responseCode} rejects without naming the recipient`, async (t) => {
    const onRcptTo = ({ address }, session, callback) =>
      callback(Object.assign(new Error(address), { responseCode }));

    await assert.rejects(sendThroughSmtp(t, MAIL, { onRcptTo }), {
      message: `SMTP delivery failed with EENVELOPE; reply code ${responseCode}`,
      isPermanent,
    });
  });
}

test('a refused sender is not permanent, because the operator can correct it', async (t) => {
  const onMailFrom = (address, session, callback) =>
    callback(Object.assign(new Error('Authentication required'), { responseCode: 530 }));

  await assert.rejects(sendThroughSmtp(t, MAIL, { onMailFrom }), { isPermanent: false });
});

test('a server that never greets times out', async (t) => {
  await assert.rejects(sendThroughSmtp(t, MAIL, { onConnect() {}, timeoutMs: 200 }), {
    name: 'DeliveryError',
    message: /ETIMEDOUT/,
  });
});
