import {EventEmitter, once} from 'node:events';
import {readFileSync, readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {NEW_PASSWORD, accountsForEachTest} from '../../test/accounts';
import {expectOk} from '../../test/clinic';
import {scratchDirectory} from '../../test/processes';
import {createMailer} from './mailer';

const accounts = accountsForEachTest();
const {server} = accounts;
const inbox = new EventEmitter();

let smtp, scratch;
beforeEach(async () => {
  scratch = scratchDirectory();
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    // The test says when, and how, the mail server answers.
    onData: async (stream, {envelope}, answer) =>
      inbox.emit('mail', {envelope, raw: await text(stream), answer}),
  });
  await new Promise(listening => smtp.listen(0, '127.0.0.1', listening));
  server.services.mailer = createMailer({
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    from: 'Harbor Clinic <desk@example.org>',
    outboxDirectory: scratch.path,
  });
});
afterEach(async () => {
  await new Promise(closed => smtp.close(closed));
  scratch.remove();
});

/** Resolves once the request has its reply and the mail server, still silent, has the mail. */
async function withMail(request) {
  const [[mail], reply] = await Promise.all([once(inbox, 'mail'), request]);
  return {mail, reply};
}

test('a code goes by SMTP, and no reply waits for the mail server', async () => {
  const {username, email} = accounts.doctor;
  const asked = await withMail(accounts.forgot(username));
  asked.mail.answer();
  expect(asked.reply.status).toBe(202);
  expect(asked.mail.envelope).toMatchObject({
    mailFrom: {address: 'desk@example.org'},
    rcptTo: [{address: email}],
  });

  const reset = await withMail(
    accounts.reset(username, /^\d{8}$/m.exec(asked.mail.raw)[0]),
  );
  reset.mail.answer();
  expect(reset.mail.raw).toContain('password was changed');
  expectOk(await accounts.signIn(username, NEW_PASSWORD));
  expect(readdirSync(scratch.path)).toEqual([]);
});

test('a refusing mail server is logged, and changes no reply', async () => {
  const logged = new Promise(resolve =>
    jest.spyOn(server.app.log, 'error').mockImplementation(resolve),
  );
  const {mail, reply} = await withMail(
    accounts.forgot(accounts.doctor.username),
  );
  mail.answer(new Error('Mailbox full'));
  expect((await logged).fault).toContain('Mailbox full');
  expect(await accounts.forgot('nobody')).toEqual(reply);
});

test('without a mail server, mail goes to an outbox that only its owner can read', async () => {
  const outboxDirectory = join(scratch.path, 'outbox');
  await createMailer({outboxDirectory}).send({
    to: 'a@example.org',
    subject: 'Code',
    text: '12345678',
  });
  const file = join(outboxDirectory, readdirSync(outboxDirectory)[0]);
  expect(readFileSync(file, 'utf8')).toMatch(/To: a@example.org[^]*12345678/);
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);
});
