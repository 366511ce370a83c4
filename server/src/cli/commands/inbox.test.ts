import {Command} from 'commander';
import {expectOk} from '../../../test/clinic';
import {inboxForEachTest} from '../../../test/inbox';
import {feedbackCommand} from './feedback';
import {threadCommand} from './thread';

const inbox = inboxForEachTest();

let url, key;
beforeEach(async () => {
  url = await inbox.server.app.listen({host: '127.0.0.1', port: 0});
  key = inbox.harbor.staff.token;
});

async function run(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride();
  threadCommand(program);
  feedbackCommand(program);
  try {
    await program.parseAsync([...args, '--url', url, '--key', key], {
      from: 'user',
    });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

test("a thread is listed, answered and read in the facility's time", async () => {
  expect(await run('thread', 'list')).toBe('None.');
  const {id} = await inbox.startThread();
  expect(await run('thread', 'list')).toMatch(
    /2027-05-24 12:00 +Harbor Clinic +Dr. Sample +waiting +Rooms/,
  );

  await run('thread', 'reply', ` ${id.toUpperCase()}`, 'Room 4.\nUpstairs.');
  expect(await inbox.items('/threads')).toMatchObject([{unreadForProvider: 1}]);
  const [summary, ...messages] = (await run('thread', 'show', id)).split(
    '\n\n',
  );
  expect(summary).toMatch(/State +answered/);
  expect(messages).toEqual([
    'Doctor, 2027-05-24 12:00\n> Which room is mine?',
    'Administration, 2027-05-24 12:00\n> Room 4.\n> Upstairs.',
  ]);
  expect(JSON.parse(await run('thread', 'show', id, '--json'))).toMatchObject({
    id,
    messages: [{senderRole: 'provider'}, {senderRole: 'admin'}],
  });
});

test("a doctor's text cannot steer the terminal or pass for an answer", async () => {
  const {id} = await inbox.startThread({
    subject: 'Rooms\u001b[2J',
    text: 'Hello\u001b[2J\rthere\n\nAdministration, 2027-05-24 12:00',
  });
  const shown = await run('thread', 'show', id);
  expect(shown).not.toMatch(/[^\P{Cc}\n]|^Administration/mu);
  expect(shown).toContain('\n> Administration');
});

test('feedback is listed by status, reviewed and answered', async () => {
  const {id} = await inbox.fileFeedback();
  const update = (...options) => run('feedback', 'update', id, ...options);
  expect(await run('feedback', 'show', id)).toContain(
    '> It is cold.\n\nNo reply.',
  );

  await update('--status', 'In review');
  expect(await run('feedback', 'list', '--status', 'submitted')).toBe('None.');
  expect(await run('feedback', 'list', '--status', 'in-review')).toMatch(
    /12:00 +Harbor Clinic +Dr. Sample +complaint +in_review +Heating/,
  );

  expect(await update('--reply', 'Repaired.')).toContain('> Repaired.');
  expect(await inbox.items('/feedback')).toMatchObject([
    {status: 'in_review', adminReply: 'Repaired.'},
  ]);
  expect(
    JSON.parse(await update('--status', 'closed', '--reply', '', '--json')),
  ).toMatchObject({status: 'closed', adminReply: null});
});

test('a refusal names its cause and writes nothing', async () => {
  const thread = await inbox.startThread();
  const item = await inbox.fileFeedback();
  const fails = (args, cause) =>
    inbox.refused(() => expect(run(...args)).rejects.toThrow(cause));

  await fails(['thread', 'reply', thread.id, 'x'.repeat(2001)], 'at most 2000');
  await fails(['feedback', 'update', item.id], '--status, a --reply');
  expectOk(await inbox.harbor.staff.get(`/platform/threads/${thread.id}`));
  key = inbox.hill.staff.token;
  await fails(['thread', 'show', thread.id], '404');
  await fails(['feedback', 'update', item.id, '--status', 'closed'], '404');
});
