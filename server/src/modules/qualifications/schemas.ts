import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from '../../http/schemas.ts';

export const qualificationParamsSchema = z.object({ qualificationId: idSchema });

export const newQualificationSchema = z
  .object({ name: nameSchema, expiryDate: dateSchema.nullable().default(null) })
  .meta({ id: 'NewQualification' });
export type NewQualification = z.output<typeof newQualificationSchema>;

export const qualificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    userName: z.string(),
    name: z.string(),
    expiryDate: dateSchema.nullable(),
    status: z.enum(['valid', 'expiring', 'expired']),
  })
  .meta({ id: 'Qualification' });
export type Qualification = z.output<typeof qualificationSchema>;
