import {z} from 'zod';
import {instantSchema, text} from '../wire';
import {unavailabilitySchema} from './records';

export const MAX_EMERGENCY_NOTE_LENGTH = 1000;

export const emergencyWindowSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
});
export type EmergencyWindow = z.infer<typeof emergencyWindowSchema>;

export const newUnavailabilitySchema = emergencyWindowSchema.extend({
  reasonCategory: unavailabilitySchema.shape.reasonCategory,
  note: text(MAX_EMERGENCY_NOTE_LENGTH).optional(),
});
export type NewUnavailability = z.infer<typeof newUnavailabilitySchema>;

export const emergencyPreviewSchema = z.object({count: z.int()});
export type EmergencyPreview = z.infer<typeof emergencyPreviewSchema>;
