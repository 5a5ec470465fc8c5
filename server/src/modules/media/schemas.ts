import { z } from 'zod';

import { MEDIA_PURPOSES } from '../../db/tables/media.ts';
import { idSchema } from '../../http/schemas.ts';

export const mediaParamsSchema = z.object({ mediaId: idSchema });

export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).optional() });
export type MediaQuery = z.output<typeof mediaQuerySchema>;

export const uploadFieldsSchema = z.object({
  purpose: z.enum(MEDIA_PURPOSES),
  clientId: idSchema.optional(),
  childId: idSchema.optional(),
});
export type UploadFields = z.output<typeof uploadFieldsSchema>;

export const mediaSchema = z.object({ id: idSchema, url: z.string() }).meta({ id: 'Media' });
export type Media = z.output<typeof mediaSchema>;
