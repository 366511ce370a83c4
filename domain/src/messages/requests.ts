import {z} from 'zod';
import {idSchema, requiredText} from '../wire';

export const MAX_THREAD_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;

export const newMessageSchema = z.object({
  text: requiredText(MAX_MESSAGE_LENGTH),
});

export const newThreadSchema = z.object({
  facilityId: idSchema,
  subject: requiredText(MAX_THREAD_SUBJECT_LENGTH),
  ...newMessageSchema.shape,
});
export type NewThread = z.infer<typeof newThreadSchema>;
