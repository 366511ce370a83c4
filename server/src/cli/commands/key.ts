import {
  facilityKeySchema,
  normalizeIdentifier,
  type FacilityKey,
  type IssuedKey,
} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {printable} from '../output';
import {adminGroup} from '../platform';
import {oneOf} from './bookingArguments';
import {facilityNamer} from './facility';

export function keyCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'key',
    "create and revoke facilities' keys (operator only)",
  );

  group
    .command('list')
    .description('list the keys, without their secrets')
    .action(async () => {
      const keys = await platform.list<FacilityKey>('/keys');
      const nameOf = facilityNamer(await platform.facilities());
      platform.printList(keys, {
        Id: key => key.id,
        Name: key => key.name,
        Role: key => key.role,
        Facility: key => nameOf(key.facilityId),
      });
    });

  group
    .command('create')
    .description('create a key, and show it once')
    .argument(
      '<name>',
      'who will hold it; histories and the audit log show this',
    )
    .option(
      '--facility <name>',
      'its name or id; needed when there are several',
    )
    .option(
      '--role <role>',
      'staff, or booking for the patient app',
      oneOf(facilityKeySchema.shape.role.options),
      'staff',
    )
    .action(
      async (name: string, options: {facility?: string; role: string}) => {
        const facility = await platform.facility(options.facility);
        const issued = await platform.call<IssuedKey>('POST', '/keys', {
          name,
          role: options.role,
          facilityId: facility.id,
        });
        platform.print(
          issued,
          `A ${issued.role} key for ${printable(facility.name)}, with the id ${issued.id}:\n\n  ${issued.key}\n\nIt will not be shown again.`,
        );
      },
    );

  group
    .command('revoke')
    .description('stop a key from working, at once')
    .argument('<id>', 'from "key list"')
    .action(async (id: string) => {
      const path = `/keys/${encodeURIComponent(normalizeIdentifier(id))}`;
      platform.print(await platform.call('DELETE', path), 'Revoked.');
    });
}
