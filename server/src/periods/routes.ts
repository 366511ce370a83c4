import {
  doneSchema,
  draftChangeSchema,
  idParamsSchema as params,
  pageOf,
  pageQuerySchema,
  periodFieldsSchema,
  periodSchema,
} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider} from '../http/writes';
import {changeDraft, createDraft, deleteDraft} from './drafts';
import {listOwnPeriods, readOwnRow} from './queries';
import {toPeriod} from './rows';
import {submitPeriod, withdrawPeriod} from './submissions';

const response = {200: periodSchema};

export function periodRoutes(api: Api) {
  api.get(
    '/periods',
    {
      schema: {
        summary: "The doctor's periods, soonest start first",
        querystring: pageQuerySchema,
        response: {200: pageOf(periodSchema)},
      },
    },
    request => listOwnPeriods(api.db, sessionOf(request), request.query),
  );

  api.get(
    '/periods/:id',
    {schema: {summary: 'One period', params, response}},
    async request =>
      toPeriod(await readOwnRow(api.db, sessionOf(request), request.params.id)),
  );

  api.post(
    '/periods',
    {schema: {summary: 'Save a new draft', body: periodFieldsSchema, response}},
    request =>
      writeAsProvider(request, write => createDraft(write, request.body)),
  );

  api.put(
    '/periods/:id',
    {
      schema: {
        summary: 'Change a draft',
        params,
        body: draftChangeSchema,
        response,
      },
    },
    request =>
      writeAsProvider(request, write =>
        changeDraft(write, request.params.id, request.body),
      ),
  );

  api.delete(
    '/periods/:id',
    {schema: {summary: 'Delete a draft', params, response: {200: doneSchema}}},
    request =>
      writeAsProvider(request, write => deleteDraft(write, request.params.id)),
  );

  api.post(
    '/periods/:id/submit',
    {schema: {summary: 'Submit a draft for approval', params, response}},
    request =>
      writeAsProvider(request, write => submitPeriod(write, request.params.id)),
  );

  api.post(
    '/periods/:id/withdraw',
    {schema: {summary: 'Withdraw a pending period', params, response}},
    request =>
      writeAsProvider(request, write =>
        withdrawPeriod(write, request.params.id),
      ),
  );
}
