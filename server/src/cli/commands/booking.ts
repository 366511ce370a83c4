import {
  bookingSchema,
  normalizeIdentifier,
  resolutionDecisionSchema,
  type PlatformBooking,
  type Slot,
} from '@doctor-companion/domain';
import {Option, type Command} from 'commander';
import {adminGroup, type Platform} from '../platform';
import {
  oneOf,
  rangeOfDates,
  timesOfVisit,
  wholeNumber,
  type DateOptions,
  type VisitOptions,
} from './bookingArguments';
import {bookingColumns, slotColumns} from './bookingColumns';

const FACILITY = [
  '--facility <name>',
  'its name or id; needed when the key reaches several',
] as const;
const DOCTOR = ['<doctor>', 'a username, e-mail address or id'] as const;
const START = [
  '<start>',
  'in the facility\'s zone: "2027-06-07 09:00", "tomorrow 2:30pm"',
] as const;

interface ListOptions extends DateOptions {
  doctor?: string;
  facility?: string;
  affected?: boolean;
  resolution?: string;
  limit: number;
}

interface ChangeOptions extends VisitOptions {
  staffNotes?: string;
  override?: boolean;
}

interface CreateOptions extends ChangeOptions {
  facility?: string;
  patient: string;
  age: number;
  sex: string;
  phone: string;
  visit: string;
  patientNotes?: string;
}

const pathOf = (id: string) =>
  `/bookings/${encodeURIComponent(normalizeIdentifier(id))}`;

async function callAndShow(
  platform: Platform,
  ...call: Parameters<Platform['call']>
) {
  const {full} = bookingColumns(await platform.facilities());
  platform.printRecord(await platform.call<PlatformBooking>(...call), full);
}

async function list(platform: Platform, options: ListOptions) {
  const facility = options.facility
    ? await platform.facility(options.facility)
    : undefined;
  const facilities = facility ? [facility] : await platform.facilities();
  const [zone = 'UTC', ...others] = new Set(
    facilities.map(({timezone}) => timezone),
  );
  const bookings = await platform.list<PlatformBooking>(
    '/bookings',
    {
      ...rangeOfDates(options, others.length === 0 ? zone : 'UTC'),
      facilityId: facility?.id,
      providerId:
        options.doctor && (await platform.provider(options.doctor)).id,
      affected: options.affected?.toString(),
      resolution: options.resolution,
    },
    options.limit,
  );
  platform.printList(bookings, bookingColumns(facilities).brief);
}

async function slots(
  platform: Platform,
  doctor: string,
  options: DateOptions & {facility?: string},
) {
  const facility = await platform.facility(options.facility);
  const {id} = await platform.provider(doctor);
  const free = await platform.list<Slot>(`/providers/${id}/slots`, {
    facilityId: facility.id,
    ...rangeOfDates({to: options.from, ...options}, facility.timezone),
  });
  platform.printList(free, slotColumns(facility));
}

async function create(
  platform: Platform,
  doctor: string,
  start: string,
  options: CreateOptions,
) {
  const facility = await platform.facility(options.facility);
  const times = timesOfVisit(start, options, facility.timezone);
  if (!times.endAt) {
    throw new Error("Give the visit's --minutes or its --end.");
  }
  await callAndShow(platform, 'POST', '/bookings', {
    ...times,
    providerId: (await platform.provider(doctor)).id,
    facilityId: facility.id,
    patientName: options.patient,
    patientAge: options.age,
    patientSex: options.sex,
    patientPhone: options.phone,
    visitType: options.visit,
    patientNotes: options.patientNotes,
    staffNotes: options.staffNotes,
    override: options.override,
  });
}

async function move(
  platform: Platform,
  id: string,
  start: string,
  options: ChangeOptions,
) {
  const booking = await platform.call<PlatformBooking>('GET', pathOf(id));
  const {timezone} = await platform.facility(booking.facilityId);
  await callAndShow(platform, 'PATCH', pathOf(id), {
    ...timesOfVisit(start, options, timezone),
    staffNotes: options.staffNotes,
    override: options.override,
  });
}

function withChangeOptions(command: Command): Command {
  return command
    .addOption(
      new Option('--minutes <count>', "the visit's length")
        .argParser(wholeNumber)
        .conflicts('end'),
    )
    .option('--end <time>', "the visit's end")
    .option('--staff-notes <text>', 'notes from the staff')
    .option('--override', 'allow any time that meets no other booking');
}

export function bookingCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'booking',
    'Book, move and cancel visits, and decide affected ones.',
  );
  const {patientSex, visitType, resolution} = bookingSchema.shape;

  group
    .command('list')
    .description('List bookings by start time.')
    .option('--doctor <doctor>', DOCTOR[1])
    .option('--facility <name>', 'its name or id')
    .option(
      '--from <date>',
      "the first date, in UTC if the facilities' zones differ",
      'today',
    )
    .option('--to <date>', 'the last date')
    .option('--affected', 'only those that an emergency has affected')
    .option(
      '--resolution <state>',
      resolution.options.join(', '),
      oneOf(resolution.options),
    )
    .option('--limit <count>', 'the most to list', wholeNumber, 200)
    .action(options => list(platform, options));

  group
    .command('show <id>')
    .description('Show one booking with its history.')
    .action(id => callAndShow(platform, 'GET', pathOf(id)));

  group
    .command('slots')
    .description("List a doctor's free slots.")
    .argument(...DOCTOR)
    .option(...FACILITY)
    .option('--from <date>', 'the first date', 'today')
    .option('--to <date>', 'the last date (default: the first)')
    .action((doctor, options) => slots(platform, doctor, options));

  withChangeOptions(group.command('create'))
    .description('Book a visit.')
    .argument(...DOCTOR)
    .argument(...START)
    .option(...FACILITY)
    .requiredOption('--patient <name>', "the patient's name")
    .requiredOption('--age <years>', "the patient's age", wholeNumber)
    .requiredOption(
      '--sex <sex>',
      patientSex.options.join(', '),
      oneOf(patientSex.options, {female: 'f', male: 'm'}),
    )
    .requiredOption('--phone <number>', 'with its country code')
    .option(
      '--visit <type>',
      visitType.options.join(', '),
      oneOf(visitType.options),
      'in_person',
    )
    .option('--patient-notes <text>', 'notes from the patient')
    .action((doctor, start, options) =>
      create(platform, doctor, start, options),
    );

  group
    .command('confirm <id>')
    .description('Confirm a booking.')
    .action(id => callAndShow(platform, 'POST', `${pathOf(id)}/confirm`));

  withChangeOptions(group.command('move <id>'))
    .description('Move a booking. It keeps its length unless you give another.')
    .argument(...START)
    .action((id, start, options) => move(platform, id, start, options));

  group
    .command('cancel <id>')
    .description('Cancel a booking.')
    .action(id => callAndShow(platform, 'POST', `${pathOf(id)}/cancel`));

  group
    .command('decide <id>')
    .description("Decide the doctor's proposed time or request to cancel.")
    .argument(
      '<decision>',
      'confirm or decline',
      oneOf(resolutionDecisionSchema.shape.decision.options),
    )
    .action((id, decision) =>
      callAndShow(platform, 'POST', `${pathOf(id)}/resolution`, {decision}),
    );
}
