import type {AuditEntry, Provider} from '@doctor-companion/domain';
import type {Command} from 'commander';
import {adminGroup, type Platform} from '../platform';
import {wholeNumber} from './bookingArguments';
import {facilityNamer} from './facility';

async function identifiersIn(platform: Platform, entries: AuditEntry[]) {
  const identifiers = new Map<string | null, string | null>();
  for (const {providerId} of entries) {
    if (providerId && !identifiers.has(providerId)) {
      const {username, email} = await platform.call<Provider>(
        'GET',
        `/providers/${providerId}`,
      );
      identifiers.set(providerId, username ?? email);
    }
  }
  return identifiers;
}

export function auditCommand(program: Command) {
  const {group, platform} = adminGroup(
    program,
    'audit',
    'read who did what, and when',
  );

  group
    .command('list', {isDefault: true})
    .description(
      'list sign-ins, failures, account changes and decisions, newest first',
    )
    .option('--doctor <doctor>', 'only this username, e-mail address or id')
    .option('--limit <count>', 'the most entries to show', wholeNumber, 50)
    .action(async ({doctor, limit}: {doctor?: string; limit: number}) => {
      const providerId =
        doctor === undefined ? undefined : (await platform.provider(doctor)).id;
      const entries = await platform.list<AuditEntry>(
        '/audit',
        {providerId},
        limit,
      );
      const identifiers = await identifiersIn(platform, entries);
      const nameOf = facilityNamer(await platform.facilities());
      platform.printList(entries, {
        'When (UTC)': entry => entry.at.slice(0, 19).replace('T', ' '),
        Action: entry => entry.action,
        By: entry => entry.by,
        Account: entry => identifiers.get(entry.providerId),
        Facility: entry => nameOf(entry.facilityId),
        Detail: entry => entry.detail,
      });
    });
}
