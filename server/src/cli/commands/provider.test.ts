import {Command} from 'commander';
import {accountsForEachTest} from '../../../test/accounts';
import {expectOk} from '../../../test/clinic';
import {OPERATOR_KEY} from '../../../test/harness';
import {auditCommand} from './audit';
import {facilityCommand} from './facility';
import {keyCommand} from './key';
import {providerCommand} from './provider';

const accounts = accountsForEachTest();
const PROFILE = [
  '--name',
  'Dr. Lina\u001b[2J Sample',
  '--specialty',
  'Cardiology',
  '--license',
  'MD-7',
  '--phone',
  '+1 (202) 555-0107',
];

let url;
beforeEach(async () => {
  url = await accounts.server.app.listen({host: '127.0.0.1', port: 0});
});

const as =
  key =>
  async (...args) => {
    const log = jest.spyOn(console, 'log').mockImplementation(() => {});
    const program = new Command().exitOverride();
    [facilityCommand, keyCommand, providerCommand, auditCommand].forEach(add =>
      add(program),
    );
    try {
      await program.parseAsync([...args, '--url', url, '--key', key], {
        from: 'user',
      });
      return log.mock.calls.join('\n');
    } finally {
      log.mockRestore();
    }
  };
const operator = as(OPERATOR_KEY);
const passwordIn = output => /Temporary password: (\S+)/.exec(output)[1];

test('a facility gets a key, and issues an account that signs in', async () => {
  expect(
    await operator(
      'facility',
      'create',
      'North',
      '--type',
      'Hospital',
      '--timezone',
      'europe/berlin',
    ),
  ).toContain('Europe/Berlin');
  const {id, key} = JSON.parse(
    await operator(
      'key',
      'create',
      'Front desk',
      '--facility',
      ' NORTH',
      '--json',
    ),
  );
  const desk = as(key);
  const issued = await desk(
    'provider',
    'create',
    '--username',
    'L.Sample',
    ...PROFILE,
    '--languages',
    'English, Arabic',
  );
  expect(issued).not.toContain('\u001b');
  expect(
    expectOk(await accounts.signIn('l.sample', passwordIn(issued))).provider
      .languages,
  ).toEqual(['English', 'Arabic']);
  expect(await desk('audit', '--doctor', 'L.SAMPLE')).toMatch(
    /signed_in[^]*account_issued +Front desk +l\.sample +North/,
  );

  expect(await operator('key', 'list')).toMatch(/Front desk +staff +North/);
  await operator('key', 'revoke', id);
  await expect(desk('provider', 'list')).rejects.toThrow('valid platform key');
});

test('fields are verified, edited and unmarked', async () => {
  const provider = async (verb, ...args) =>
    JSON.parse(
      await operator(
        'provider',
        verb,
        accounts.doctor.username,
        ...args,
        '--json',
      ),
    );
  await provider('verify', 'Name,License', 'phone');
  expect(await provider('edit', '--license', 'MD-8')).toMatchObject({
    email: accounts.doctor.email,
    verifiedFields: ['fullName', 'phone'],
  });
  expect(
    (await provider('verify', 'phone', '--remove')).verifiedFields,
  ).toEqual(['fullName']);
  expect((await provider('edit', '--no-email')).email).toBeNull();
  await expect(provider('edit')).rejects.toThrow('at least one field');
  await expect(provider('verify', 'age')).rejects.toThrow('Use one of');
});

test('access is given and taken, and refusals are explained', async () => {
  const {username} = accounts.doctor;
  const desk = as(accounts.harbor.staff.token);
  const addHill = [
    'provider',
    'authorize',
    username,
    '--facility',
    'hill hospital',
  ];
  expectOk(
    await accounts.signIn(
      username,
      passwordIn(await desk('provider', 'temporary-password', username)),
    ),
  );
  await expect(operator(...addHill)).rejects.toThrow("the doctor's own");
  expect(await operator(...addHill, '--no-email')).toMatch(
    /Harbor Clinic, Hill Hospital[^]*Temporary password/,
  );
  await expect(
    desk('provider', 'temporary-password', username),
  ).rejects.toThrow('only the operator');
  expect(await desk('provider', 'withdraw', username)).not.toContain(
    'Harbor Clinic',
  );
  expect(await desk('provider', 'authorize', username)).toContain(
    'Harbor Clinic',
  );
  expect(await operator('provider', 'disable', username)).toMatch(
    /Status +disabled/,
  );
  expect(await operator('provider', 'enable', username)).toMatch(
    /Status +active/,
  );
  await expect(desk('provider', 'show', 'nobody')).rejects.toThrow(
    'no account "nobody"',
  );
});
