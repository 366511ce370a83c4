import {
  normalizeIdentifier,
  periodStatusSchema,
  type PeriodReview,
} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {adminGroup} from '../platform';
import {typedDate} from '../typedTimes';
import {oneOf, wholeNumber} from './bookingArguments';
import {briefPeriod, fullPeriod} from './periodColumns';

const STATUSES = [...periodStatusSchema.exclude(['draft']).options, 'all'];

interface ListOptions {
  status: string;
  doctor?: string;
  facility?: string;
  limit: number;
}

const pathOf = (id: string) =>
  `/periods/${encodeURIComponent(normalizeIdentifier(id))}`;

export function periodCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'period',
    "review doctors' availability periods",
  );
  const read = (id: string) => platform.call<PeriodReview>('GET', pathOf(id));

  async function decide(id: string, decision: string, body = {}) {
    const path = `${pathOf(id)}/${decision}`;
    platform.printRecord(
      await platform.call<PeriodReview>('POST', path, body),
      fullPeriod,
    );
  }

  group
    .command('list')
    .description('list periods, soonest start first')
    .option(
      '--status <status>',
      STATUSES.join(', '),
      oneOf(STATUSES),
      'pending',
    )
    .option('--doctor <doctor>', 'a username, e-mail address or id')
    .option('--facility <name>', 'its name or id')
    .option('--limit <count>', 'the most to list', wholeNumber, 200)
    .action(async ({status, doctor, facility, limit}: ListOptions) => {
      const query = {
        status: status === 'all' ? undefined : status,
        providerId: doctor && (await platform.provider(doctor)).id,
        facilityId: facility && (await platform.facility(facility)).id,
      };
      platform.printList(
        await platform.list<PeriodReview>('/periods', query, limit),
        briefPeriod,
      );
    });

  group
    .command('show <id>')
    .description('show a period, its slot total and what it would change')
    .action(async (id: string) =>
      platform.printRecord(await read(id), fullPeriod),
    );

  group
    .command('approve <id>')
    .description('approve a pending period')
    .action((id: string) => decide(id, 'approve'));

  group
    .command('reject <id>')
    .description('reject a pending period')
    .requiredOption('--reason <text>', 'shown to the doctor')
    .action((id: string, {reason}: {reason: string}) =>
      decide(id, 'reject', {reason}),
    );

  group
    .command('end <id>')
    .description('end an approved period; its bookings stay')
    .requiredOption(
      '--from <date>',
      'the first date without slots: 2027-06-07, "7 Jun", tomorrow',
    )
    .action(async (id: string, {from}: {from: string}) => {
      const {timezone} = await read(id);
      await decide(id, 'end', {from: typedDate(from, timezone, Date.now())});
    });
}
