import {
  idParamsSchema,
  issuedAccountSchema,
  newProviderSchema,
  pageOf,
  pageQuerySchema,
  providerEditSchema,
  providerSchema,
  temporaryPasswordSchema,
  typedIdentifierSchema,
  type IssuedAccount,
} from '@doctor-companion/domain';
import {keyOf} from '../../http/access';
import type {Api} from '../../http/api';
import {writeForProvider, writeOnce} from '../../http/writes';
import {newTemporaryPassword} from '../credentials';
import {readProvider} from '../profiles';
import {editAccount, issueAccount, issueTemporaryPassword} from './accounts';
import {listProviders} from './directory';
import {checkFacilityReach, checkReach} from './reach';

export function providerRoutes(api: Api) {
  api.get(
    '/platform/providers',
    {
      schema: {
        summary: 'Accounts, or the one with an id, username or e-mail address',
        querystring: pageQuerySchema.extend({
          identifier: typedIdentifierSchema.optional(),
        }),
        response: {200: pageOf(providerSchema)},
      },
    },
    request => listProviders(api.db, keyOf(request).facilityId, request.query),
  );

  api.get(
    '/platform/providers/:id',
    {
      schema: {
        summary: 'One account',
        params: idParamsSchema,
        response: {200: providerSchema},
      },
    },
    async request => {
      await checkReach(api.db, keyOf(request), request.params.id);
      return readProvider(api.db, request.params.id);
    },
  );

  api.post(
    '/platform/providers',
    {
      schema: {
        summary: 'Issue an account with a temporary password',
        body: newProviderSchema,
        response: {200: issuedAccountSchema},
      },
    },
    async request => {
      await checkFacilityReach(api.db, keyOf(request), request.body.facilityId);
      const {password, passwordHash} = await newTemporaryPassword();
      return writeOnce<IssuedAccount>(
        request,
        async write => ({
          provider: await issueAccount(write, request.body, passwordHash),
          temporaryPassword: password,
        }),
        reply => ({...reply, temporaryPassword: null}),
      );
    },
  );

  api.patch(
    '/platform/providers/:id',
    {
      schema: {
        summary: 'Edit or verify profile fields',
        params: idParamsSchema,
        body: providerEditSchema,
        response: {200: providerSchema},
      },
    },
    async request => {
      const key = keyOf(request);
      await checkReach(api.db, key, request.params.id);
      return writeForProvider(request, request.params.id, write =>
        editAccount(write, key, request.body),
      );
    },
  );

  api.post(
    '/platform/providers/:id/temporary-password',
    {
      schema: {
        summary: 'Issue a new temporary password, ending every session',
        params: idParamsSchema,
        response: {200: temporaryPasswordSchema},
      },
    },
    async request => {
      const key = keyOf(request);
      await checkReach(api.db, key, request.params.id);
      const {password, passwordHash} = await newTemporaryPassword();
      return writeForProvider<Omit<IssuedAccount, 'provider'>>(
        request,
        request.params.id,
        async write => {
          await issueTemporaryPassword(write, key, passwordHash);
          return {temporaryPassword: password};
        },
        () => ({temporaryPassword: null}),
      );
    },
  );
}
