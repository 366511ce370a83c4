import type {RecordKind, Records} from '@doctor-companion/domain';
import type {Viewer} from '../accounts/standing';
import {readBookings} from '../bookings/queries';
import type {Db} from '../db/tables';
import {readFeedback} from '../feedback/queries';
import {readMessages, readThreads} from '../messages/queries';
import {readNotifications} from '../notifications/inbox';
import {readPeriodsById} from '../periods/queries';
import {readUnavailability} from '../unavailability/queries';

type Reader<Kind extends RecordKind> = (
  db: Db,
  viewer: Viewer,
  ids: string[],
  now: number,
) => Promise<Records[Kind]>;

/** For each kind: those of the given records that the doctor may still see. */
export const READERS: {[Kind in RecordKind]: Reader<Kind>} = {
  notifications: readNotifications,
  threads: readThreads,
  messages: readMessages,
  feedback: readFeedback,
  periods: readPeriodsById,
  bookings: readBookings,
  unavailability: readUnavailability,
};
