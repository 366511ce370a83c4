import {profileSchema} from '@doctor-companion/domain';
import {sessionOf} from '../http/access';
import type {Api} from '../http/api';
import {readProfile} from './profiles';

export function accountRoutes(api: Api) {
  api.get(
    '/me',
    {
      schema: {
        summary: 'The profile and its facilities',
        response: {200: profileSchema},
      },
    },
    request => readProfile(api.db, sessionOf(request).providerId),
  );
}
