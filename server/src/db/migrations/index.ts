import accounts from './0001-accounts';
import changes from './0002-changes';
import periods from './0003-periods';
import bookings from './0004-bookings';
import inbox from './0005-inbox';

/**
 * In order. Each is SQL that both SQLite and PostgreSQL accept, with a
 * semicolon only between statements. A released migration never changes.
 */
export const MIGRATIONS = [accounts, changes, periods, bookings, inbox];
