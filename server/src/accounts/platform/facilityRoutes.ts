import {
  DONE,
  doneSchema,
  facilityKeySchema,
  facilitySchema,
  idParamsSchema,
  issuedKeySchema,
  newFacilitySchema,
  newKeySchema,
  pageOf,
  pageQuerySchema,
  type IssuedKey,
} from '@doctor-companion/domain';
import {readPage} from '../../db/pages';
import {keyOf} from '../../http/access';
import type {Api} from '../../http/api';
import {writeOnce} from '../../http/writes';
import {createFacility, readFacility} from '../facilities';
import {createKey, revokeKey} from '../keys';

const OLDEST_FIRST = {column: 'id', type: 'text', direction: 'asc'} as const;

export function facilityRoutes(api: Api) {
  api.get(
    '/platform/facilities',
    {
      config: {access: 'booking'},
      schema: {
        summary: 'The facilities that the key reaches',
        querystring: pageQuerySchema,
        response: {200: pageOf(facilitySchema)},
      },
    },
    request => {
      const {facilityId} = keyOf(request);
      const all = api.db.selectFrom('facilities').selectAll();
      return readPage(
        facilityId === null ? all : all.where('id', '=', facilityId),
        OLDEST_FIRST,
        request.query,
        row => row,
      );
    },
  );

  api.post(
    '/platform/facilities',
    {
      config: {access: 'operator'},
      schema: {
        summary: 'Add a clinic or hospital',
        body: newFacilitySchema,
        response: {200: facilitySchema},
      },
    },
    request => writeOnce(request, write => createFacility(write, request.body)),
  );

  api.get(
    '/platform/keys',
    {
      config: {access: 'operator'},
      schema: {
        summary: "The facilities' keys, without their secrets",
        querystring: pageQuerySchema,
        response: {200: pageOf(facilityKeySchema)},
      },
    },
    request =>
      readPage(
        api.db.selectFrom('keys').select(['id', 'facilityId', 'name', 'role']),
        OLDEST_FIRST,
        request.query,
        row => row,
      ),
  );

  api.post(
    '/platform/keys',
    {
      config: {access: 'operator'},
      schema: {
        summary: 'Create a facility key, which is shown once',
        body: newKeySchema,
        response: {200: issuedKeySchema},
      },
    },
    request =>
      writeOnce<IssuedKey>(
        request,
        async write => {
          await readFacility(write.db, request.body.facilityId);
          return createKey(write, request.body);
        },
        reply => ({...reply, key: null}),
      ),
  );

  api.delete(
    '/platform/keys/:id',
    {
      config: {access: 'operator'},
      schema: {
        summary: 'Revoke a key',
        params: idParamsSchema,
        response: {200: doneSchema},
      },
    },
    request =>
      writeOnce(request, async write => {
        await revokeKey(write, request.params.id);
        return DONE;
      }),
  );
}
