import {
  bookingChangeSchema,
  idParamsSchema,
  newBookingSchema,
  pageOf,
  platformBookingSchema,
  platformBookingsQuerySchema,
  platformSlotsQuerySchema,
  resolutionDecisionSchema,
  slotSchema,
} from '@doctor-companion/domain';
import type {FastifyRequest} from 'fastify';
import {reaches, type PlatformKey} from '../accounts/keys';
import {standingOf} from '../accounts/standing';
import type {Db} from '../db/tables';
import type {ProviderWrite} from '../db/writes';
import {keyOf} from '../http/access';
import type {Api} from '../http/api';
import {forbidden, notFound} from '../http/errors';
import {writeForProvider} from '../http/writes';
import {freeSlots, worksAt, type Seeker} from './freeSlots';
import {bookingInReach, listPlatformBookings} from './queries';
import {decideResolution} from './resolutions';
import {toPlatformBooking} from './rows';
import {
  cancelBooking,
  changeBooking,
  confirmBooking,
  createBooking,
} from './scheduling';
import {pageOfSlots} from './slotPages';
import type {BookingRow} from './tables';

const config = {access: 'booking'} as const;
const oneBooking = {
  params: idParamsSchema,
  response: {200: platformBookingSchema},
};

function checkOverride(key: PlatformKey, {override}: {override?: boolean}) {
  if (override && key.role === 'booking') {
    throw forbidden('Only staff may override the free slots.');
  }
}

/** A facility knows only the doctors whom it authorizes, or once did. */
async function checkDoctorInReach(
  db: Db,
  key: PlatformKey,
  {providerId, facilityId}: Seeker,
) {
  if (!reaches(key, facilityId)) {
    throw notFound('facility');
  }
  const authorization = await db
    .selectFrom('authorizations')
    .select('providerId')
    .where(eb => eb.and({providerId, facilityId}))
    .executeTakeFirst();
  if (!authorization) {
    throw notFound('provider at this facility');
  }
}

/** The booking is read once to learn whose lock to take, and again under it. */
async function writeBooking(
  request: FastifyRequest<{Params: {id: string}}>,
  work: (write: ProviderWrite, row: BookingRow) => Promise<BookingRow>,
) {
  const read = (db: Db) =>
    bookingInReach(db, keyOf(request), request.params.id);
  const {providerId} = await read(request.server.db);
  return writeForProvider(request, providerId, async write =>
    toPlatformBooking(await work(write, await read(write.db))),
  );
}

export function platformBookingRoutes(api: Api) {
  api.get(
    '/platform/providers/:id/slots',
    {
      config,
      schema: {
        summary: "A doctor's free slots at a facility",
        params: idParamsSchema,
        querystring: platformSlotsQuerySchema,
        response: {200: pageOf(slotSchema)},
      },
    },
    async request => {
      const {params, query} = request;
      const seeker = {providerId: params.id, facilityId: query.facilityId};
      await checkDoctorInReach(api.db, keyOf(request), seeker);
      const standing = await standingOf(api.db, params.id);
      const now = api.services.clock.now();
      return pageOfSlots(query, async range =>
        worksAt(standing, query.facilityId)
          ? freeSlots(api.db, seeker, range, now)
          : [],
      );
    },
  );

  api.get(
    '/platform/bookings',
    {
      config,
      schema: {
        summary: 'Bookings, by start time',
        querystring: platformBookingsQuerySchema,
        response: {200: pageOf(platformBookingSchema)},
      },
    },
    request => listPlatformBookings(api.db, keyOf(request), request.query),
  );

  api.get(
    '/platform/bookings/:id',
    {config, schema: {summary: 'One booking', ...oneBooking}},
    async request =>
      toPlatformBooking(
        await bookingInReach(api.db, keyOf(request), request.params.id),
      ),
  );

  api.post(
    '/platform/bookings',
    {
      config,
      schema: {
        summary: 'Book a visit',
        body: newBookingSchema,
        response: {200: platformBookingSchema},
      },
    },
    async request => {
      const {body} = request;
      checkOverride(keyOf(request), body);
      await checkDoctorInReach(api.db, keyOf(request), body);
      return writeForProvider(request, body.providerId, async write =>
        toPlatformBooking(await createBooking(write, body)),
      );
    },
  );

  api.patch(
    '/platform/bookings/:id',
    {
      config,
      schema: {
        summary: 'Move a booking, or change its staff notes',
        body: bookingChangeSchema,
        ...oneBooking,
      },
    },
    request => {
      checkOverride(keyOf(request), request.body);
      return writeBooking(request, (write, row) =>
        changeBooking(write, row, request.body),
      );
    },
  );

  api.post(
    '/platform/bookings/:id/confirm',
    {config, schema: {summary: 'Confirm a booking', ...oneBooking}},
    request => writeBooking(request, confirmBooking),
  );

  api.post(
    '/platform/bookings/:id/cancel',
    {config, schema: {summary: 'Cancel a booking', ...oneBooking}},
    request => writeBooking(request, cancelBooking),
  );

  api.post(
    '/platform/bookings/:id/resolution',
    {
      schema: {
        summary: "Decide the doctor's proposed time or request to cancel",
        body: resolutionDecisionSchema,
        ...oneBooking,
      },
    },
    request =>
      writeBooking(request, (write, row) =>
        decideResolution(write, row, request.body),
      ),
  );
}
