import {
  bookingSchema,
  bookingsQuerySchema,
  idParamsSchema,
  pageOf,
  privateNoteSchema,
  resolutionRequestSchema,
  slotSchema,
  slotsQuerySchema,
  statusChangeSchema,
} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider} from '../http/writes';
import {freePlaces} from './freeSlots';
import {markBooking, savePrivateNote} from './progress';
import {listBookings, ownBooking} from './queries';
import {requestResolution} from './resolutions';
import {toBooking} from './rows';
import {pageOfSlots} from './slotPages';

const oneBooking = {params: idParamsSchema, response: {200: bookingSchema}};

export function bookingRoutes(api: Api) {
  api.get(
    '/bookings',
    {
      schema: {
        summary: "The doctor's bookings, by start time",
        querystring: bookingsQuerySchema,
        response: {200: pageOf(bookingSchema)},
      },
    },
    request => listBookings(api.db, sessionOf(request), request.query),
  );

  api.get(
    '/bookings/:id',
    {schema: {summary: 'One booking', ...oneBooking}},
    async request =>
      toBooking(
        await ownBooking(api.db, sessionOf(request), request.params.id),
      ),
  );

  api.post(
    '/bookings/:id/status',
    {
      schema: {
        summary: 'Mark a booking arrived, completed or no-show',
        body: statusChangeSchema,
        ...oneBooking,
      },
    },
    request =>
      writeAsProvider(request, write =>
        markBooking(write, request.params.id, request.body),
      ),
  );

  api.post(
    '/bookings/:id/note',
    {
      schema: {
        summary: 'Replace the private note',
        body: privateNoteSchema,
        ...oneBooking,
      },
    },
    request =>
      writeAsProvider(request, write =>
        savePrivateNote(write, request.params.id, request.body.note),
      ),
  );

  api.get(
    '/bookings/:id/slots',
    {
      schema: {
        summary: 'The times that may be proposed for a booking',
        params: idParamsSchema,
        querystring: slotsQuerySchema,
        response: {200: pageOf(slotSchema)},
      },
    },
    async request => {
      const row = await ownBooking(
        api.db,
        sessionOf(request),
        request.params.id,
      );
      const now = api.services.clock.now();
      return pageOfSlots(request.query, range =>
        freePlaces(api.db, row, row.endAt - row.startAt, range, now),
      );
    },
  );

  api.post(
    '/bookings/:id/resolution',
    {
      schema: {
        summary:
          'Propose a new time for an affected booking, or ask to cancel it',
        body: resolutionRequestSchema,
        ...oneBooking,
      },
    },
    request =>
      writeAsProvider(request, write =>
        requestResolution(write, request.params.id, request.body),
      ),
  );
}
