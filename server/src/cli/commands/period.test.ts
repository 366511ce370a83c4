import {Command} from 'commander';
import {periodsForEachTest} from '../../../test/periods';
import {periodCommand} from './period';

const world = periodsForEachTest();

let url;
beforeEach(async () => {
  url = await world.server.app.listen({host: '127.0.0.1', port: 0});
});

async function run(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride();
  periodCommand(program);
  try {
    await program.parseAsync(
      ['period', ...args, '--url', url, '--key', world.harbor.staff.token],
      {from: 'user'},
    );
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

test('lists what is pending, approves it and ends it, from input as people type it', async () => {
  const {id} = await world.pending();
  expect(await run('list')).toMatch(
    /pending +1–30 Jun 2027 +Mon 09:00–12:00 +24 of 30 min/,
  );
  await run('approve', ` ${id.toUpperCase()} `);
  expect(await run('list')).toBe('None.');
  expect(
    await run('list', '--status', 'Approved', '--doctor', world.doctor.email),
  ).toContain(id);
  await run('end', id, '--from', '١٤ June 2027');
  expect(await run('show', id)).toMatch(/Ended from +2027-06-14/);
});

test('rejects with a reason, and says why a second decision is refused', async () => {
  const {id} = await world.pending();
  expect(await run('reject', id, '--reason', 'No room.')).toMatch(
    /Reason +No room\./,
  );
  await expect(run('approve', id)).rejects.toThrow(/409.*status is rejected/);
});
