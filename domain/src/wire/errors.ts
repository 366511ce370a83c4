import {z} from 'zod';

export const fieldErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** On `overlap`: the periods that clash. */
  periodIds: z.array(z.string()).optional(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;
export type FieldErrors = Record<string, FieldError>;

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    /** On `validation_failed`. */
    fields: z.record(z.string(), fieldErrorSchema).optional(),
    /** On `conflict`: the record as it is now. */
    current: z.unknown().optional(),
    /** On `account_disabled`: whose data the phone must wipe. */
    providerId: z.string().optional(),
  })
  .meta({id: 'Error'});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The first problem of each top-level field. One with the whole value is `body`. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    const ownCode: unknown = issue.code === 'custom' && issue.params?.code;
    fields[String(issue.path[0] ?? 'body')] ??= {
      code: typeof ownCode === 'string' ? ownCode : issue.code,
      message: issue.message,
    };
  }
  return fields;
}
