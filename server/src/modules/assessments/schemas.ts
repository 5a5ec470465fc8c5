import { z } from 'zod';

import { cursorSchema } from '../../db/pagination.ts';
import {
  ageBandSchema,
  createClearableSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  termSchema,
  yearSchema,
} from '../../http/schemas.ts';
import { RATINGS } from '../../lib/enums.ts';
import { childSummarySchema } from '../children/schemas.ts';
import { classSchema, classSummarySchema } from '../classes/schemas.ts';
import { observationSchema } from '../observations/schemas.ts';
import { reportSchema, reportStatusSchema } from '../reports/schemas.ts';
import { schoolTermSchema } from '../schools/schemas.ts';

const ratingSchema = z.enum(RATINGS).meta({ id: 'Rating' });
const commentSchema = createTextSchema(4000);

export const assessmentSummarySchema = reportSchema
  .extend({
    templateId: idSchema,
    templateName: z.string(),
    year: z.int(),
    term: z.int(),
    skillCount: z.int(),
    ratedCount: z.int(),
  })
  .meta({ id: 'AssessmentSummary' });
export type AssessmentSummary = z.output<typeof assessmentSummarySchema>;

export const assessmentListSchema = createListSchema(assessmentSummarySchema);

const assessedSkillSchema = z
  .object({ id: idSchema, text: z.string(), rating: ratingSchema.nullable(), note: z.string().nullable() })
  .meta({ id: 'AssessedSkill' });

const assessedAreaSchema = z
  .object({ area: z.string(), name: z.string(), skills: z.array(assessedSkillSchema) })
  .meta({ id: 'AssessedArea' });
export type AssessedArea = z.output<typeof assessedAreaSchema>;

export const assessmentSchema = assessmentSummarySchema
  .extend({
    commentEn: z.string(),
    commentAf: z.string(),
    outputLanguage: languageSchema,
    guardianLanguages: z.array(languageSchema),
    areas: z.array(assessedAreaSchema),
    /** The most recent rating of each skill in an earlier term. Empty for a parent, as are the next two. */
    previousRatings: z.array(z.object({ skillId: idSchema, rating: ratingSchema.nullable() })),
    /** The child's open and monitored flags. */
    redFlags: z.array(z.object({ id: idSchema, skillId: idSchema.nullable() })),
    observations: z.array(observationSchema),
  })
  .meta({ id: 'Assessment' });
export type Assessment = z.output<typeof assessmentSchema>;

export const assessmentFilterSchema = z.object({
  childId: idSchema.optional(),
  /** The class that the child was in when the assessment was started. */
  classId: idSchema.optional(),
  authorId: idSchema.optional(),
  status: reportStatusSchema.optional(),
  cursor: cursorSchema,
});
export type AssessmentFilter = z.output<typeof assessmentFilterSchema>;

export const newAssessmentSchema = z
  .object({ childId: idSchema, templateId: idSchema, term: termSchema, year: yearSchema.optional() })
  .meta({ id: 'NewAssessment' });
export type NewAssessment = z.output<typeof newAssessmentSchema>;

export const commentChangesSchema = z
  .object({ clientId: idSchema, commentEn: commentSchema, commentAf: commentSchema })
  .partial()
  .refine(({ commentEn, commentAf }) => (commentEn ?? commentAf) !== undefined, 'Expected commentEn or commentAf');
export type CommentChanges = z.output<typeof commentChangesSchema>;

/** An omitted `rating` or `note` keeps its value, and null clears it. */
const ratingChangeSchema = z
  .object({ skillId: idSchema, rating: ratingSchema.nullish(), note: createClearableSchema(createTextSchema(500)) })
  .meta({ id: 'RatingChange' });

export const ratingChangesSchema = z.object({
  clientId: idSchema,
  ratings: z.array(ratingChangeSchema).min(1).max(2000),
});
export type RatingChanges = z.output<typeof ratingChangesSchema>;

export const termQuerySchema = z.object({
  year: z.coerce.number().pipe(yearSchema).optional(),
  term: z.coerce.number().pipe(termSchema).optional(),
});

export const reportCountsSchema = z
  .object({ expectedCount: z.int(), draftCount: z.int(), submittedCount: z.int(), approvedCount: z.int() })
  .meta({ id: 'ReportCounts' });
export type ReportCounts = z.output<typeof reportCountsSchema>;

export const classProgressSchema = classSummarySchema
  .extend({ reportCounts: reportCountsSchema })
  .meta({ id: 'ClassProgress' });

export const termProgressSchema = schoolTermSchema
  .extend({ classes: z.array(classProgressSchema) })
  .meta({ id: 'TermProgress' });
export type TermProgress = z.output<typeof termProgressSchema>;

const childAssessmentsSchema = childSummarySchema
  .extend({
    suggestedAgeBand: ageBandSchema,
    reportCounts: reportCountsSchema,
    assessments: z.array(assessmentSummarySchema),
  })
  .meta({ id: 'ChildAssessments' });

export const classAssessmentsSchema = schoolTermSchema
  .extend({ schoolClass: classSchema, children: z.array(childAssessmentsSchema) })
  .meta({ id: 'ClassAssessments' });
export type ClassAssessments = z.output<typeof classAssessmentsSchema>;

export const classRatingQuerySchema = termQuerySchema.extend({ templateId: idSchema });
export type ClassRatingSelection = z.output<typeof classRatingQuerySchema>;

export const newClassAssessmentsSchema = newAssessmentSchema
  .omit({ childId: true })
  .meta({ id: 'NewClassAssessments' });

const childRatingsSchema = childSummarySchema
  .pick({ id: true, firstName: true, lastName: true })
  .extend({
    assessment: z
      .object({
        id: idSchema,
        status: reportStatusSchema,
        isEditable: z.boolean(),
        /** In the order of the class's `skills`. */
        ratings: z.array(ratingSchema.nullable()),
        /** The skills that were added to the template after this assessment was started. */
        missingSkillIds: z.array(idSchema),
      })
      .nullable(),
  })
  .meta({ id: 'ChildRatings' });
export type ChildRatings = z.output<typeof childRatingsSchema>;

export const classRatingsSchema = schoolTermSchema
  .extend({
    className: z.string(),
    templateName: z.string(),
    skills: z.array(z.object({ id: idSchema, text: z.string(), areaName: z.string() })),
    children: z.array(childRatingsSchema),
  })
  .meta({ id: 'ClassRatings' });
export type ClassRatings = z.output<typeof classRatingsSchema>;

const areaProgressSchema = z
  .object({
    area: z.string(),
    name: z.string(),
    skillCount: z.int(),
    ratedCount: z.int(),
    emergingCount: z.int(),
    achievedCount: z.int(),
  })
  .meta({ id: 'AreaProgress' });
export type AreaProgress = z.output<typeof areaProgressSchema>;

const childTermProgressSchema = schoolTermSchema
  .extend({ areas: z.array(areaProgressSchema) })
  .meta({ id: 'ChildTermProgress' });
export type ChildTermProgress = z.output<typeof childTermProgressSchema>;

export const childProgressSchema = createListSchema(childTermProgressSchema);
