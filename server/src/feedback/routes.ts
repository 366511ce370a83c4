import {
  feedbackQuerySchema,
  feedbackSchema,
  feedbackUpdateSchema,
  idParamsSchema,
  newFeedbackSchema,
  pageOf,
  pageQuerySchema,
  platformFeedbackSchema,
} from '@doctor-companion/domain';
import {keyOf, sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {writeAsProvider, writeForProvider} from '../http/writes';
import {facilityFeedback, listFacilityFeedback, listFeedback} from './queries';
import {fileFeedback, updateFeedback} from './review';

export function feedbackRoutes(api: Api) {
  api.get(
    '/feedback',
    {
      schema: {
        summary: 'Past complaints and suggestions, newest first',
        querystring: pageQuerySchema,
        response: {200: pageOf(feedbackSchema)},
      },
    },
    request => listFeedback(api.db, sessionOf(request), request.query),
  );

  api.post(
    '/feedback',
    {
      schema: {
        summary: 'File a complaint or a suggestion',
        body: newFeedbackSchema,
        response: {200: feedbackSchema},
      },
    },
    request =>
      writeAsProvider(request, write => fileFeedback(write, request.body)),
  );
}

export function platformFeedbackRoutes(api: Api) {
  api.get(
    '/platform/feedback',
    {
      schema: {
        summary: "Doctors' complaints and suggestions, newest first",
        querystring: feedbackQuerySchema,
        response: {200: pageOf(platformFeedbackSchema)},
      },
    },
    request => listFacilityFeedback(api.db, keyOf(request), request.query),
  );

  api.get(
    '/platform/feedback/:id',
    {
      schema: {
        summary: 'One complaint or suggestion',
        params: idParamsSchema,
        response: {200: platformFeedbackSchema},
      },
    },
    request => facilityFeedback(api.db, keyOf(request), request.params.id),
  );

  api.patch(
    '/platform/feedback/:id',
    {
      schema: {
        summary: "Set an item's status, and reply to it",
        params: idParamsSchema,
        body: feedbackUpdateSchema,
        response: {200: platformFeedbackSchema},
      },
    },
    async request => {
      const key = keyOf(request);
      const {id, providerId} = await facilityFeedback(
        api.db,
        key,
        request.params.id,
      );
      return writeForProvider(request, providerId, write =>
        updateFeedback(write, key, id, request.body),
      );
    },
  );
}
