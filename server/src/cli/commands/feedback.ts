import {
  FEEDBACK_STATUSES,
  normalizeIdentifier,
  type Facility,
  type PlatformFeedback,
} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {recordTable, type Columns} from '../output';
import {adminGroup, type Platform} from '../platform';
import {oneOf, wholeNumber} from './bookingArguments';
import {facilityNamer} from './facility';
import {facilityClock, quoted} from './inboxOutput';

const STATUS = [
  '--status <status>',
  FEEDBACK_STATUSES.join(', '),
  oneOf(FEEDBACK_STATUSES),
] as const;

const pathOf = (id: string) =>
  `/feedback/${encodeURIComponent(normalizeIdentifier(id))}`;

function feedbackColumns(facilities: Facility[]): Columns<PlatformFeedback> {
  const nameOf = facilityNamer(facilities);
  const clock = facilityClock(facilities);
  return {
    Id: item => item.id,
    Filed: item => clock(item.createdAt, item.facilityId),
    Facility: item => nameOf(item.facilityId),
    Doctor: item => item.providerName,
    Type: item => item.type,
    Status: item => item.status,
    Subject: item => item.subject,
  };
}

async function callAndShow(
  platform: Platform,
  ...call: Parameters<Platform['call']>
) {
  const columns = feedbackColumns(await platform.facilities());
  const item = await platform.call<PlatformFeedback>(...call);
  platform.print(
    item,
    [
      recordTable(item, columns),
      quoted('Doctor', item.body),
      item.adminReply ? quoted('Administration', item.adminReply) : 'No reply.',
    ].join('\n\n'),
  );
}

async function list(
  platform: Platform,
  {status, limit}: {status?: string; limit: number},
) {
  platform.printList(
    await platform.list<PlatformFeedback>('/feedback', {status}, limit),
    feedbackColumns(await platform.facilities()),
  );
}

async function update(
  platform: Platform,
  id: string,
  {status, reply}: {status?: string; reply?: string},
) {
  if (status === undefined && reply === undefined) {
    throw new Error('Give a --status, a --reply or both.');
  }
  await callAndShow(platform, 'PATCH', pathOf(id), {
    status:
      status ??
      (await platform.call<PlatformFeedback>('GET', pathOf(id))).status,
    adminReply: reply,
  });
}

export function feedbackCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'feedback',
    "read and answer doctors' complaints and suggestions",
  );

  group
    .command('list')
    .description('list complaints and suggestions, newest first')
    .option(...STATUS)
    .option('--limit <count>', 'the most to list', wholeNumber, 200)
    .action(options => list(platform, options));

  group
    .command('show <id>')
    .description('show one item with its reply')
    .action(id => callAndShow(platform, 'GET', pathOf(id)));

  group
    .command('update <id>')
    .description("set an item's status or reply, which notifies the doctor")
    .option(...STATUS)
    .option('--reply <text>', 'replaces the earlier reply; "" takes it back')
    .action((id, options) => update(platform, id, options));
}
