import {z} from 'zod';

export const deviceRegistrationSchema = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/, 'Use 1 to 1024 ASCII characters, and no space.'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const deviceTokenSchema = deviceRegistrationSchema
  .extend({providerId: z.string(), updatedAt: z.string()})
  .meta({id: 'DeviceToken'});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
