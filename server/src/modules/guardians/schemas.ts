import { z } from 'zod';

import { createListSchema, idSchema, languageSchema, relationSchema, userStatusSchema } from '../../http/schemas.ts';
import { CONTACT_RELATIONS } from '../../lib/enums.ts';

export const contactRelationSchema = z.enum(CONTACT_RELATIONS).meta({ id: 'ContactRelation' });

export const guardianParamsSchema = z.object({ childId: idSchema, userId: idSchema });

const guardianSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    relation: relationSchema,
    status: userStatusSchema,
    hasOpenInvite: z.boolean(),
    isInviteUnsent: z.boolean(),
  })
  .meta({ id: 'Guardian' });
export type Guardian = z.output<typeof guardianSchema>;

export const guardianListSchema = createListSchema(guardianSchema);
