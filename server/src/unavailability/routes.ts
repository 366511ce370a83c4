import {
  emergencyPreviewSchema,
  emergencyWindowSchema,
  idParamsSchema,
  newUnavailabilitySchema,
  pageOf,
  pageQuerySchema,
  unavailabilitySchema,
} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider} from '../http/writes';
import {activateEmergency, endEmergency, previewEmergency} from './emergencies';
import {listUnavailability} from './queries';

export function unavailabilityRoutes(api: Api) {
  const {clock} = api.services;

  api.get(
    '/unavailability',
    {
      schema: {
        summary: 'Emergency unavailability, newest first',
        querystring: pageQuerySchema,
        response: {200: pageOf(unavailabilitySchema)},
      },
    },
    request =>
      listUnavailability(
        api.db,
        sessionOf(request),
        request.query,
        clock.now(),
      ),
  );

  api.get(
    '/unavailability/preview',
    {
      schema: {
        summary: 'How many bookings a window would affect',
        querystring: emergencyWindowSchema,
        response: {200: emergencyPreviewSchema},
      },
    },
    request =>
      previewEmergency(api.db, sessionOf(request), request.query, clock.now()),
  );

  api.post(
    '/unavailability',
    {
      schema: {
        summary: 'Activate emergency unavailability',
        body: newUnavailabilitySchema,
        response: {200: unavailabilitySchema},
      },
    },
    request =>
      writeAsProvider(request, write => activateEmergency(write, request.body)),
  );

  api.post(
    '/unavailability/:id/end',
    {
      schema: {
        summary: 'End emergency unavailability early',
        params: idParamsSchema,
        response: {200: unavailabilitySchema},
      },
    },
    request =>
      writeAsProvider(request, write => endEmergency(write, request.params.id)),
  );
}
