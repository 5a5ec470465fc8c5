import { z } from 'zod';

import { createListSchema, idSchema } from '../../http/schemas.ts';
import { FRAMEWORKS } from '../../lib/enums.ts';
import { skillAreaSchema } from './areas.ts';

const skillSchema = z
  .object({
    id: idSchema,
    framework: z.enum(FRAMEWORKS),
    bracketOrSubject: z.string(),
    area: z.string(),
    textEn: z.string(),
    textAf: z.string(),
  })
  .meta({ id: 'Skill' });

export const skillListSchema = createListSchema(skillSchema)
  .extend({ areas: z.array(skillAreaSchema) })
  .meta({ id: 'SkillList' });
export type SkillList = z.output<typeof skillListSchema>;
