import {DONE, doneSchema} from '@doctor-companion/domain';
import {sql} from 'kysely';
import type {Api} from './api';
import {ApiError} from './errors';

export function healthRoute(api: Api) {
  api.get(
    '/health',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Answers 200 when the database does',
        response: {200: doneSchema},
      },
    },
    async () => {
      await sql`select 1`.execute(api.db).catch(() => {
        throw new ApiError(503, {
          code: 'unavailable',
          message: 'The database does not answer.',
        });
      });
      return DONE;
    },
  );
}
