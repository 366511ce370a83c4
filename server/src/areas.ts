import {accountRoutes} from './accounts/routes';
import {platformBookingRoutes} from './bookings/platformRoutes';
import {bookingRoutes} from './bookings/routes';
import {changeRoutes} from './changes/routes';
import {feedbackRoutes, platformFeedbackRoutes} from './feedback/routes';
import {platformMessageRoutes} from './messages/platformRoutes';
import {messageRoutes} from './messages/routes';
import {notificationRoutes} from './notifications/routes';
import {unavailabilityRoutes} from './unavailability/routes';

/** Each area's routes. */
export const AREAS = [
  accountRoutes,
  bookingRoutes,
  platformBookingRoutes,
  unavailabilityRoutes,
  changeRoutes,
  notificationRoutes,
  messageRoutes,
  platformMessageRoutes,
  feedbackRoutes,
  platformFeedbackRoutes,
];
