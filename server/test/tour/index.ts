import {ACCOUNT_VISITS} from './accounts';
import {INBOX_VISITS} from './inbox';
import {LIST_VISITS} from './lists';
import {BOOKING_VISITS, PERIOD_VISITS} from './schedule';
import type {Visits} from './visit';

export {methodAndUrl, type Call, type Site} from './visit';

/** A good request for every route. The odd-values test bends them, and the scale benchmark times them. */
export const TOUR: Visits = {
  ...LIST_VISITS,
  ...ACCOUNT_VISITS,
  ...PERIOD_VISITS,
  ...BOOKING_VISITS,
  ...INBOX_VISITS,
};

/** `GET /bookings (affected)` is a visit to `GET /bookings`. */
export const routeOf = (visit: string) => visit.replace(/ \(.*/, '');
