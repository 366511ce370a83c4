import type {Kysely} from 'kysely';
import type {AccountTables} from '../accounts/tables';
import type {AuditTables} from '../audit/tables';
import type {BookingTables} from '../bookings/tables';
import type {ChangeTables} from '../changes/tables';
import type {FeedbackTables} from '../feedback/tables';
import type {MessageTables} from '../messages/tables';
import type {NotificationTables} from '../notifications/tables';
import type {PeriodTables} from '../periods/tables';
import type {UnavailabilityTables} from '../unavailability/tables';

/** Instants are epoch milliseconds, lists are JSON text, and flags are 0 or 1. */
export type Tables = AccountTables &
  AuditTables &
  BookingTables &
  ChangeTables &
  FeedbackTables &
  MessageTables &
  NotificationTables &
  PeriodTables &
  UnavailabilityTables;

/** The pool, or a transaction. */
export type Db = Kysely<Tables>;
