import type {Facility} from '@doctor-companion/domain';
import {audit} from '../audit/record';
import {newId} from '../db/ids';
import type {Db} from '../db/tables';
import type {Write} from '../db/writes';
import {found} from '../http/errors';

export async function createFacility(
  write: Write,
  fields: Omit<Facility, 'id'>,
): Promise<Facility> {
  const facility = {id: newId(), ...fields};
  await write.db.insertInto('facilities').values(facility).execute();
  await audit(write, {action: 'facility_created', facilityId: facility.id});
  return facility;
}

export async function readFacility(db: Db, id: string): Promise<Facility> {
  const query = db.selectFrom('facilities').selectAll().where('id', '=', id);
  return found(await query.executeTakeFirst(), 'facility');
}
