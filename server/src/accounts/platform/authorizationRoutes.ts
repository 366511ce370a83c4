import {
  authorizationSchema,
  idParamsSchema,
  idSchema,
  issuedAccountSchema,
  providerSchema,
  type IssuedAccount,
  type Provider,
} from '@doctor-companion/domain';
import {keyOf} from '../../http/access';
import type {Api} from '../../http/api';
import {writeForProvider} from '../../http/writes';
import {newTemporaryPassword} from '../credentials';
import {
  addFurtherFacility,
  restoreAuthorization,
  setDisabled,
  withdrawAuthorization,
} from './authorizations';
import {authorizationsOf, checkFacilityReach, checkReach} from './reach';

const AUTHORIZATION = '/platform/providers/:id/facilities/:facilityId';
const params = idParamsSchema.extend({facilityId: idSchema});

export function authorizationRoutes(api: Api) {
  api.put(
    AUTHORIZATION,
    {
      schema: {
        summary:
          'Restore an authorization, or as the operator add a further facility',
        params,
        body: authorizationSchema,
        response: {200: issuedAccountSchema.or(providerSchema)},
      },
    },
    async request => {
      const key = keyOf(request);
      const {id, facilityId} = request.params;
      // A facility's key passes both only for an authorization that it once gave.
      await checkReach(api.db, key, id);
      await checkFacilityReach(api.db, key, facilityId);
      const {password, passwordHash} = await newTemporaryPassword();
      return writeForProvider<IssuedAccount | Provider>(
        request,
        id,
        async write => {
          const earlier = await authorizationsOf(write.db, id);
          if (earlier.some(row => row.facilityId === facilityId)) {
            return restoreAuthorization(write, facilityId);
          }
          return {
            provider: await addFurtherFacility(write, key, {
              ...request.body,
              facilityId,
              passwordHash,
            }),
            temporaryPassword: password,
          };
        },
        reply =>
          'provider' in reply ? {...reply, temporaryPassword: null} : reply,
      );
    },
  );

  api.delete(
    AUTHORIZATION,
    {
      schema: {
        summary: "Withdraw a facility's authorization, closing its periods",
        params,
        response: {200: providerSchema},
      },
    },
    async request => {
      const {id, facilityId} = request.params;
      await checkReach(api.db, keyOf(request), id);
      await checkFacilityReach(api.db, keyOf(request), facilityId);
      return writeForProvider(request, id, write =>
        withdrawAuthorization(write, facilityId),
      );
    },
  );

  for (const [verb, summary] of [
    ['disable', 'Disable an account at every facility, ending its sessions'],
    ['enable', "Lift the operator's disabling of an account"],
  ]) {
    api.post(
      `/platform/providers/:id/${verb}`,
      {
        config: {access: 'operator'},
        schema: {
          summary,
          params: idParamsSchema,
          response: {200: providerSchema},
        },
      },
      request =>
        writeForProvider(request, request.params.id, write =>
          setDisabled(write, verb === 'disable'),
        ),
    );
  }
}
