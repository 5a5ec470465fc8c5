import { z } from 'zod';

import { assessmentSummarySchema, classProgressSchema, reportCountsSchema } from '../assessments/schemas.ts';
import { attendanceDaySchema, registerOverviewSchema } from '../attendance/schemas.ts';
import { childSummarySchema } from '../children/schemas.ts';
import { personSummarySchema } from '../pickup-people/schemas.ts';
import { planSchema, schoolTermSchema } from '../schools/schemas.ts';
import { staffingOverviewSchema } from '../staffing/schemas.ts';
import { familyCareSchema, staffCareSchema } from './care.ts';

const setupChecklistSchema = z
  .object({
    hasClass: z.boolean(),
    hasChild: z.boolean(),
    hasTeacher: z.boolean(),
    hasGuardian: z.boolean(),
    hasLogo: z.boolean(),
  })
  .meta({ id: 'SetupChecklist' });
export type SetupChecklist = z.output<typeof setupChecklistSchema>;

export const staffHomeSchema = z
  .object({
    plan: planSchema,
    trialDaysLeft: z.int(),
    childCount: z.int(),
    currentTerm: schoolTermSchema,
    classes: z.array(classProgressSchema),
    /** Of a teacher's own class; of the whole school for a principal or a teacher without a class. */
    reportCounts: reportCountsSchema,
    attendance: registerOverviewSchema,
    staffing: staffingOverviewSchema.nullable(),
    approvalCount: z.int(),
    redFlagCount: z.int(),
    care: staffCareSchema,
    returnedAssessments: z.array(assessmentSummarySchema),
    /** Null for a teacher, and once the school is set up. */
    setupChecklist: setupChecklistSchema.nullable(),
  })
  .meta({ id: 'StaffHome' });
export type StaffHome = z.output<typeof staffHomeSchema>;

const familyChildSchema = childSummarySchema
  .extend({
    attendance: attendanceDaySchema,
    staffNames: z.array(z.string()),
    latestAssessments: z.array(assessmentSummarySchema),
    care: familyCareSchema,
    ownPickupPerson: personSummarySchema.nullable(),
  })
  .meta({ id: 'FamilyChild' });

export const familyHomeSchema = z.object({ children: z.array(familyChildSchema) }).meta({ id: 'FamilyHome' });
export type FamilyHome = z.output<typeof familyHomeSchema>;
