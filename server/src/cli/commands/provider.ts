import {
  VERIFIABLE_FIELDS,
  type IssuedAccount,
  type Provider,
} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {adminGroup, type Platform} from '../platform';
import {oneOf} from './bookingArguments';
import {PROVIDER_COLUMNS, passwordNotice, showAccount} from './providerOutput';

const DOCTOR = ['<doctor>', 'a username, e-mail address or id'] as const;
const FACILITY = [
  '--facility <name>',
  'its name or id; needed when the key reaches several',
] as const;
const NAME = [
  '--name <name>',
  'the full name, such as "Dr. Lina Sample"',
] as const;
const SPECIALTY = [
  '--specialty <specialty>',
  'such as "Family medicine"',
] as const;
const LICENSE = ['--license <number>', 'the license number'] as const;
const PHONE = ['--phone <number>', 'with its country code'] as const;

interface AccountOptions {
  facility?: string;
  /** False for --no-username and --no-email. */
  username?: string | false;
  email?: string | false;
  name?: string;
  specialty?: string;
  license?: string;
  phone?: string;
  languages?: string;
}

const wordsOf = (list: string) =>
  list
    .split(/[,،;]/)
    .map(word => word.trim())
    .filter(Boolean);

const fieldNamed = oneOf(VERIFIABLE_FIELDS, {
  name: 'fullName',
  fullname: 'fullName',
  full_name: 'fullName',
  license: 'licenseNumber',
  licence: 'licenseNumber',
  licensenumber: 'licenseNumber',
  license_number: 'licenseNumber',
});

function fieldsOf({
  username,
  email,
  name,
  specialty,
  license,
  phone,
  languages,
}: AccountOptions) {
  return {
    username: username === false ? null : username,
    email: email === false ? null : email,
    fullName: name,
    specialty,
    licenseNumber: license,
    phone,
    languages: languages === undefined ? undefined : wordsOf(languages),
  };
}

async function callAndShow(
  platform: Platform,
  ...call: Parameters<Platform['call']>
) {
  await showAccount(
    platform,
    await platform.call<Provider | IssuedAccount>(...call),
  );
}

async function pathOf(platform: Platform, doctor: string) {
  return `/providers/${(await platform.provider(doctor)).id}`;
}

function profileCommands(group: Command, platform: Platform) {
  group
    .command('list')
    .description('list the accounts that the key reaches')
    .action(async () =>
      platform.printList(
        await platform.list<Provider>('/providers'),
        PROVIDER_COLUMNS,
      ),
    );

  group
    .command('show')
    .description('show one account')
    .argument(...DOCTOR)
    .action(async (doctor: string) =>
      showAccount(platform, await platform.provider(doctor)),
    );

  group
    .command('create')
    .description('issue an account, and show its temporary password once')
    .option(...FACILITY)
    .option('--username <username>', 'give this, --email, or both')
    .option('--email <address>', 'where reset codes go')
    .requiredOption(...NAME)
    .requiredOption(...SPECIALTY)
    .requiredOption(...LICENSE)
    .requiredOption(...PHONE)
    .option('--languages <list>', 'separated by commas')
    .action(async (options: AccountOptions) => {
      const {id: facilityId} = await platform.facility(options.facility);
      await callAndShow(platform, 'POST', '/providers', {
        facilityId,
        ...fieldsOf({languages: '', ...options}),
      });
    });

  group
    .command('edit')
    .description('change a profile; a changed field loses its verified mark')
    .argument(...DOCTOR)
    .option('--username <username>', 'the new username')
    .option('--no-username', 'remove the username')
    .option('--email <address>', 'the new address')
    .option('--no-email', 'remove the address')
    .option(...NAME)
    .option(...SPECIALTY)
    .option(...LICENSE)
    .option(...PHONE)
    .option('--languages <list>', 'separated by commas; replaces the list')
    .action(async (doctor: string, options: AccountOptions) => {
      if (Object.keys(options).length === 0) {
        throw new Error('Give at least one field to change. See --help.');
      }
      await callAndShow(
        platform,
        'PATCH',
        await pathOf(platform, doctor),
        fieldsOf(options),
      );
    });

  group
    .command('verify')
    .description('mark profile fields as verified')
    .argument(...DOCTOR)
    .argument(
      '<fields...>',
      'any of name, specialty, license, phone, languages',
    )
    .option('--remove', 'take the marks away instead')
    .action(
      async (doctor: string, typed: string[], {remove}: {remove?: boolean}) => {
        const named = typed.flatMap(wordsOf).map(fieldNamed);
        const {id, verifiedFields: marked} = await platform.provider(doctor);
        const verifiedFields = VERIFIABLE_FIELDS.filter(field =>
          named.includes(field) ? !remove : marked.includes(field),
        );
        await callAndShow(platform, 'PATCH', `/providers/${id}`, {
          verifiedFields,
        });
      },
    );
}

function accessCommands(group: Command, platform: Platform) {
  const authorizationPath = async (doctor: string, facility?: string) =>
    `${await pathOf(platform, doctor)}/facilities/${(await platform.facility(facility)).id}`;

  group
    .command('authorize')
    .description(
      "restore a facility's authorization, or add a further facility (operator only), which issues a new temporary password",
    )
    .argument(...DOCTOR)
    .option(...FACILITY)
    .option(
      '--email <address>',
      "for a further facility: an address known to be the doctor's own",
    )
    .option(
      '--no-email',
      'for a further facility: leave the account without an address',
    )
    .action(async (doctor: string, options: AccountOptions) =>
      callAndShow(
        platform,
        'PUT',
        await authorizationPath(doctor, options.facility),
        {email: fieldsOf(options).email},
      ),
    );

  group
    .command('withdraw')
    .description(
      "withdraw a facility's authorization, ending the doctor's periods there",
    )
    .argument(...DOCTOR)
    .option(...FACILITY)
    .action(async (doctor: string, {facility}: AccountOptions) =>
      callAndShow(
        platform,
        'DELETE',
        await authorizationPath(doctor, facility),
      ),
    );

  group
    .command('temporary-password')
    .description('issue a new temporary password, signing every device out')
    .argument(...DOCTOR)
    .action(async (doctor: string) => {
      const path = `${await pathOf(platform, doctor)}/temporary-password`;
      const issued = await platform.call<Omit<IssuedAccount, 'provider'>>(
        'POST',
        path,
      );
      platform.print(issued, passwordNotice(issued));
    });

  for (const [verb, description] of [
    ['disable', 'shut an account out everywhere, and wipe its phones'],
    ['enable', 'let a disabled account sign in again'],
  ] as const) {
    group
      .command(verb)
      .description(`${description} (operator only)`)
      .argument(...DOCTOR)
      .action(async (doctor: string) =>
        callAndShow(
          platform,
          'POST',
          `${await pathOf(platform, doctor)}/${verb}`,
        ),
      );
  }
}

export function providerCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'provider',
    "issue and manage doctors' accounts",
  );
  profileCommands(group, platform);
  accessCommands(group, platform);
}
