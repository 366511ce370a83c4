import type {IssuedAccount, Provider} from '@doctor-companion/domain';
import {recordTable, type Columns} from '../output';
import type {Platform} from '../platform';
import {facilityNamer} from './facility';

export const PROVIDER_COLUMNS: Columns<Provider> = {
  Id: provider => provider.id,
  Name: provider => provider.fullName,
  Username: provider => provider.username,
  'E-mail': provider => provider.email,
  Status: provider => provider.accountStatus,
};

export function passwordNotice({
  temporaryPassword,
}: Omit<IssuedAccount, 'provider'>): string {
  return `Temporary password: ${temporaryPassword}\nIt works for 72 hours, and will not be shown again.`;
}

export async function showAccount(
  platform: Platform,
  reply: Provider | IssuedAccount,
) {
  const nameOf = facilityNamer(await platform.facilities());
  const table = recordTable('provider' in reply ? reply.provider : reply, {
    ...PROVIDER_COLUMNS,
    Specialty: provider => provider.specialty,
    License: provider => provider.licenseNumber,
    Phone: provider => provider.phone,
    Languages: provider => provider.languages,
    Verified: provider => provider.verifiedFields,
    Facilities: provider => provider.facilityIds.map(nameOf),
  });
  platform.print(
    reply,
    'provider' in reply ? `${table}\n\n${passwordNotice(reply)}` : table,
  );
}
