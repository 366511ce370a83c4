import {
  doneSchema,
  signedInSchema,
  tokensSchema,
  type ChangePassword,
  type SignIn,
} from '@doctor-companion/domain';
import {post} from './requests';

export const signInRequest = (fields: SignIn) =>
  post('/auth/sign-in', signedInSchema, fields);

export const refreshRequest = (refreshToken: string) =>
  post('/auth/refresh', tokensSchema, {refreshToken});

export const changePasswordRequest = (fields: ChangePassword) =>
  post('/auth/change-password', signedInSchema, fields);

export const signOutRequest = () => post('/auth/sign-out', doneSchema);
