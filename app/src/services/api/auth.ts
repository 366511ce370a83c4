import {
  deviceSessionSchema,
  doneSchema,
  type ResetPassword,
  signedInSchema,
  tokensSchema,
  type ChangePassword,
  type SignIn,
} from '@doctor-companion/domain';
import {list, post, remove} from './requests';

export const signInRequest = (fields: SignIn) =>
  post('/auth/sign-in', signedInSchema, fields);

export const refreshRequest = (refreshToken: string) =>
  post('/auth/refresh', tokensSchema, {refreshToken});

export const changePasswordRequest = (fields: ChangePassword) =>
  post('/auth/change-password', signedInSchema, fields);

export const signOutRequest = () => post('/auth/sign-out', doneSchema);

export const resetCodeRequest = (identifier: string) =>
  post('/auth/forgot-password', doneSchema, {identifier});

export const resetPasswordRequest = (fields: ResetPassword) =>
  post('/auth/reset-password', doneSchema, fields);

export const devicesRequest = () => list('/auth/sessions', deviceSessionSchema);

export const endSessionRequest = (id: string) =>
  remove(`/auth/sessions/${id}`, doneSchema);
