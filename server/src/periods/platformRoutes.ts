import {
  endingSchema,
  idParamsSchema as params,
  pageOf,
  periodReviewSchema,
  rejectionSchema,
  reviewQuerySchema,
  type Period,
  type PeriodReview,
} from '@doctor-companion/domain';
import type {FastifyRequest} from 'fastify';
import type {ProviderWrite} from '../db/writes';
import {keyOf} from '../http/access';
import type {Api} from '../http/api';
import {writeForProvider} from '../http/writes';
import {approvePeriod, endPeriod, rejectPeriod} from './decisions';
import {readRow} from './queries';
import {listReviews, readReachableRow, readReview} from './reviews';
import type {PeriodRow} from './tables';

const response = {200: periodReviewSchema};

/** The row is read again under the lock, so the first of two rivals wins. */
async function decide(
  request: FastifyRequest<{Params: {id: string}}>,
  decision: (write: ProviderWrite, row: PeriodRow) => Promise<Period>,
): Promise<PeriodReview> {
  const {id} = request.params;
  const seen = await readReachableRow(request.server.db, keyOf(request), id);
  return writeForProvider(request, seen.providerId, async write => {
    await decision(write, await readRow(write.db, id));
    return readReview(write.db, id, write.now);
  });
}

export function platformPeriodRoutes(api: Api) {
  const {clock} = api.services;

  api.get(
    '/platform/periods',
    {
      schema: {
        summary: 'Submitted periods, soonest start first',
        querystring: reviewQuerySchema,
        response: {200: pageOf(periodReviewSchema)},
      },
    },
    request => listReviews(api.db, keyOf(request), request.query, clock.now()),
  );

  api.get(
    '/platform/periods/:id',
    {schema: {summary: 'A period and what it would change', params, response}},
    async request => {
      const {id} = request.params;
      await readReachableRow(api.db, keyOf(request), id);
      return readReview(api.db, id, clock.now());
    },
  );

  api.post(
    '/platform/periods/:id/approve',
    {schema: {summary: 'Approve a pending period', params, response}},
    request => decide(request, approvePeriod),
  );

  api.post(
    '/platform/periods/:id/reject',
    {
      schema: {
        summary: 'Reject a pending period, with a reason',
        params,
        body: rejectionSchema,
        response,
      },
    },
    request =>
      decide(request, (write, row) =>
        rejectPeriod(write, row, request.body.reason),
      ),
  );

  api.post(
    '/platform/periods/:id/end',
    {
      schema: {
        summary: 'End an approved period from a date',
        params,
        body: endingSchema,
        response,
      },
    },
    request =>
      decide(request, (write, row) => endPeriod(write, row, request.body.from)),
  );
}
