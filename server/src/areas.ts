import {authRoutes} from './accounts/auth/routes';
import {sessionRoutes} from './accounts/auth/sessionRoutes';
import {authorizationRoutes} from './accounts/platform/authorizationRoutes';
import {facilityRoutes} from './accounts/platform/facilityRoutes';
import {providerRoutes} from './accounts/platform/providerRoutes';
import {accountRoutes} from './accounts/routes';
import {auditRoutes} from './audit/routes';
import {platformBookingRoutes} from './bookings/platformRoutes';
import {bookingRoutes} from './bookings/routes';
import {changeRoutes} from './changes/routes';
import {feedbackRoutes, platformFeedbackRoutes} from './feedback/routes';
import {platformMessageRoutes} from './messages/platformRoutes';
import {messageRoutes} from './messages/routes';
import {notificationRoutes} from './notifications/routes';
import {platformPeriodRoutes} from './periods/platformRoutes';
import {periodRoutes} from './periods/routes';
import {unavailabilityRoutes} from './unavailability/routes';

/** Each area's routes. */
export const AREAS = [
  authRoutes,
  sessionRoutes,
  accountRoutes,
  facilityRoutes,
  providerRoutes,
  authorizationRoutes,
  auditRoutes,
  bookingRoutes,
  platformBookingRoutes,
  unavailabilityRoutes,
  changeRoutes,
  periodRoutes,
  platformPeriodRoutes,
  notificationRoutes,
  messageRoutes,
  platformMessageRoutes,
  feedbackRoutes,
  platformFeedbackRoutes,
];
