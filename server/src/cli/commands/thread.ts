import {
  normalizeIdentifier,
  type Facility,
  type Message,
  type PlatformThread,
} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {recordTable, type Columns} from '../output';
import {adminGroup, type Platform} from '../platform';
import {wholeNumber} from './bookingArguments';
import {facilityNamer} from './facility';
import {facilityClock, quoted} from './inboxOutput';

const SENDERS: Record<Message['senderRole'], string> = {
  provider: 'Doctor',
  admin: 'Administration',
};

const pathOf = (id: string) =>
  `/threads/${encodeURIComponent(normalizeIdentifier(id))}`;

function threadColumns(facilities: Facility[]): Columns<PlatformThread> {
  const nameOf = facilityNamer(facilities);
  const clock = facilityClock(facilities);
  return {
    Id: thread => thread.id,
    'Last message': thread => clock(thread.lastMessageAt, thread.facilityId),
    Facility: thread => nameOf(thread.facilityId),
    Doctor: thread => thread.providerName,
    State: thread =>
      thread.lastSenderRole === 'provider' ? 'waiting' : 'answered',
    Subject: thread => thread.subject,
  };
}

function quoteMessage(message: Message, facilities: Facility[]): string {
  const sent = facilityClock(facilities)(message.sentAt, message.facilityId);
  return quoted(`${SENDERS[message.senderRole]}, ${sent}`, message.text);
}

async function list(platform: Platform, limit: number) {
  const threads = await platform.list<PlatformThread>('/threads', {}, limit);
  platform.printList(threads, threadColumns(await platform.facilities()));
}

async function show(platform: Platform, id: string) {
  const facilities = await platform.facilities();
  const thread = await platform.call<PlatformThread>('GET', pathOf(id));
  const messages = await platform.list<Message>(`${pathOf(id)}/messages`);
  messages.reverse();
  platform.print(
    {...thread, messages},
    [
      recordTable(thread, threadColumns(facilities)),
      ...messages.map(message => quoteMessage(message, facilities)),
    ].join('\n\n'),
  );
}

async function reply(platform: Platform, id: string, text: string) {
  const facilities = await platform.facilities();
  const path = `${pathOf(id)}/messages`;
  const message = await platform.call<Message>('POST', path, {text});
  platform.print(message, quoteMessage(message, facilities));
}

export function threadCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'thread',
    "read and answer doctors' messages",
  );

  group
    .command('list')
    .description('list threads, the latest message first')
    .option('--limit <count>', 'the most to list', wholeNumber, 200)
    .action(({limit}) => list(platform, limit));

  group
    .command('show <id>')
    .description("show a thread's messages, oldest first")
    .action(id => show(platform, id));

  group
    .command('reply <id>')
    .description('answer a thread, which notifies the doctor')
    .argument('<text>', 'the message, in quotes')
    .action((id, text) => reply(platform, id, text));
}
