import {facilitySchema, type Facility} from '@doctor-companion/domain';
import type {Command} from 'commander';
import type {Columns} from '../output';
import {adminGroup} from '../platform';
import {oneOf} from './bookingArguments';

const COLUMNS: Columns<Facility> = {
  Id: facility => facility.id,
  Name: facility => facility.name,
  Type: facility => facility.type,
  'Time zone': facility => facility.timezone,
};

export function facilityCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'facility',
    'add and list clinics and hospitals',
  );

  group
    .command('list')
    .description('list the facilities that the key reaches')
    .action(async () =>
      platform.printList(await platform.facilities(), COLUMNS),
    );

  group
    .command('create')
    .description('add a facility (operator only)')
    .argument('<name>', 'as doctors will see it')
    .requiredOption('--timezone <zone>', 'an IANA zone, such as Asia/Riyadh')
    .option(
      '--type <type>',
      'clinic or hospital',
      oneOf(facilitySchema.shape.type.options),
      'clinic',
    )
    .action(
      async (name: string, options: Pick<Facility, 'type' | 'timezone'>) =>
        platform.printRecord(
          await platform.call<Facility>('POST', '/facilities', {
            name,
            ...options,
          }),
          COLUMNS,
        ),
    );
}

/** Returns a function that shows a facility's id as its name, if the key reaches it. */
export function facilityNamer(facilities: Facility[]) {
  const names = new Map(facilities.map(({id, name}) => [id, name]));
  return (id: string | null) => id && (names.get(id) ?? id);
}
