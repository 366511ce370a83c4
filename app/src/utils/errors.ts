import {
  fieldErrorsOf,
  type FieldError,
  type FieldErrors,
} from '@doctor-companion/domain';
import i18next from 'i18next';
import type {z} from 'zod';
import {RequestFailure, refusalOf} from '../services/http/failure';

/** A language words an error under `errors.<code>`. The rule's own English is the default. */
export function errorText({code, message}: FieldError): string {
  return i18next.t(`errors.${code}`, {defaultValue: '{{message}}', message});
}

/** Field errors as Formik holds them. */
export function formErrorsOf(fields: FieldErrors = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, error]) => [name, errorText(error)]),
  );
}

/** For Formik's `validate`. Its `validationSchema` would turn '' into undefined. */
export function validateWith(schema: z.ZodType) {
  return (values: unknown) => {
    const {error} = schema.safeParse(values);
    return formErrorsOf(error && fieldErrorsOf(error));
  };
}

/** One sentence on why a request failed. */
export function failureText(error: unknown): string {
  const body = refusalOf(error)?.body;
  if (body) {
    return errorText(Object.values(body.fields ?? {})[0] ?? body);
  }
  return i18next.t(
    error instanceof RequestFailure ? 'failure.offline' : 'failure.unexpected',
  );
}
