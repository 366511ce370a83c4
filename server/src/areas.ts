import {accountRoutes} from './accounts/routes';
import {platformBookingRoutes} from './bookings/platformRoutes';
import {bookingRoutes} from './bookings/routes';
import {changeRoutes} from './changes/routes';
import {unavailabilityRoutes} from './unavailability/routes';

/** Each area's routes. */
export const AREAS = [
  accountRoutes,
  bookingRoutes,
  platformBookingRoutes,
  unavailabilityRoutes,
  changeRoutes,
];
