import { z } from 'zod';

import { createPatchSchema, dateSchema, idSchema, nameSchema, timeSchema, yearSchema } from '../../http/schemas.ts';
import { LANGUAGE_POLICIES, PLANS } from '../../lib/enums.ts';
import { ratioRulesSchema } from '../ratios/schemas.ts';

export const planSchema = z.enum(PLANS).meta({ id: 'Plan' });
const languagePolicySchema = z.enum(LANGUAGE_POLICIES).meta({ id: 'LanguagePolicy' });
const planUsageSchema = z.object({ children: z.int(), teachers: z.int() }).meta({ id: 'PlanUsage' });

export const schoolTermSchema = z.object({ year: z.int(), term: z.int() }).meta({ id: 'SchoolTerm' });

export const schoolSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    logoUrl: z.string().nullable(),
    languagePolicy: languagePolicySchema,
    plan: planSchema,
    trialDaysLeft: z.int(),
    babyAddon: z.boolean(),
    openWeekdays: z.array(z.int()),
    absenceCutoff: z.string(),
    ratioRules: ratioRulesSchema,
    usage: planUsageSchema,
    planLimits: z.object({ trial: planUsageSchema, standard: planUsageSchema, professional: planUsageSchema }),
    currentTerm: schoolTermSchema,
  })
  .meta({ id: 'School' });
export type School = z.output<typeof schoolSchema>;

export const schoolChangesSchema = createPatchSchema({
  name: nameSchema,
  languagePolicy: languagePolicySchema,
  plan: z.enum(PLANS).exclude(['trial']),
  babyAddon: z.boolean(),
  openWeekdays: z
    .array(z.int().min(1).max(7))
    .min(1, 'required')
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  absenceCutoff: timeSchema,
  ratioRules: ratioRulesSchema.partial(),
}).meta({ id: 'SchoolChanges' });
export type SchoolChanges = z.output<typeof schoolChangesSchema>;

export const schoolClosingSchema = z.object({ schoolName: nameSchema });

export const yearParamsSchema = z.object({ year: z.coerce.number().pipe(yearSchema) });

export const termDatesSchema = z
  .strictObject({ terms: z.array(z.strictObject({ startDate: dateSchema, endDate: dateSchema })).length(4) })
  .meta({ id: 'TermDates' });
