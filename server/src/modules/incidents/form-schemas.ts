import { z } from 'zod';

import { INCIDENT_SECTION_KEYS } from '../../db/tables/incidents.ts';
import { idSchema } from '../../http/schemas.ts';
import { BODY_VIEWS } from '../../lib/enums.ts';

export const sectionKeySchema = z.enum(INCIDENT_SECTION_KEYS).meta({ id: 'IncidentSectionKey' });
export const bodyViewSchema = z.enum(BODY_VIEWS).meta({ id: 'BodyView' });

const answerSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).meta({ id: 'IncidentAnswer' });

/** One section's answers by field key. `GET /incident-form` describes the fields. */
export const answersSchema = z.record(z.string(), answerSchema).meta({ id: 'IncidentAnswers' });

const optionValueSchema = z.union([z.string(), z.boolean()]);

/** Holds if the field's answer is one of `values`; with `isNegated`, if it is not. */
const conditionSchema = z
  .object({
    section: sectionKeySchema,
    field: z.string(),
    values: z.array(optionValueSchema),
    isNegated: z.boolean().optional(),
  })
  .meta({ id: 'IncidentCondition' });
export type Condition = z.output<typeof conditionSchema>;

const fieldSchema = z
  .object({
    key: z.string(),
    type: z.enum([
      'text',
      'multiline',
      'name',
      'date',
      'time',
      'count',
      'boolean',
      'checkbox',
      'choice',
      'multiple_choice',
      'body_map',
      'photos',
      'signature',
    ]),
    label: z.string(),
    options: z.array(z.object({ value: optionValueSchema, label: z.string() })),
    /** The maximum length of a text or a list, or the maximum of a count. */
    maximum: z.int().optional(),
    isRequired: z.boolean().optional(),
    shownIf: conditionSchema.optional(),
    /** The people whose names the app offers. */
    suggestions: z.enum(['staff', 'guardians']).optional(),
    /** When the field appears, the app enters the current date, the current time or the user's name. */
    isPrefilled: z.boolean().optional(),
    /** The name of whoever reports the incident is not a valid answer. */
    excludesAuthor: z.boolean().optional(),
    allowsFuture: z.boolean().optional(),
  })
  .meta({ id: 'IncidentField' });
export type IncidentField = z.output<typeof fieldSchema>;

const sectionSchema = z
  .object({
    key: sectionKeySchema,
    title: z.string(),
    shortTitle: z.string(),
    hint: z.string(),
    /** The section is required if any of these holds. Without the list it is always required. */
    requiredIf: z.array(conditionSchema).optional(),
    fields: z.array(fieldSchema),
  })
  .meta({ id: 'IncidentSection' });

/** SVG paths in a `width` by `height` box. `outlines` are filled in order, and `details` are only stroked. */
export const bodyFigureSchema = z
  .object({
    width: z.number(),
    height: z.number(),
    outlines: z.array(z.string()),
    details: z.object({ front: z.string(), back: z.string() }),
  })
  .meta({ id: 'BodyFigure' });
export type BodyFigure = z.output<typeof bodyFigureSchema>;

/** A point belongs to the region with the nearest anchor. Anchors are fractions of the figure's size. */
const bodyRegionSchema = z
  .object({
    view: bodyViewSchema,
    bodyPart: z.string(),
    label: z.string(),
    anchors: z.array(z.object({ x: z.number(), y: z.number() })),
  })
  .meta({ id: 'BodyRegion' });
export type BodyRegion = z.output<typeof bodyRegionSchema>;

/** Everything that the app needs to fill in an incident without a connection. */
export const incidentFormSchema = z
  .object({
    sections: z.array(sectionSchema),
    bodyFigure: bodyFigureSchema,
    bodyRegions: z.array(bodyRegionSchema),
    reporterDetails: answersSchema,
    staffNames: z.array(z.string()),
    guardians: z.array(z.object({ id: idSchema, childId: idSchema, name: z.string(), phone: z.string().nullable() })),
    /** Every active principal is a guardian of these children, so nobody can approve their restricted incidents. */
    childIdsWithoutApprover: z.array(idSchema),
  })
  .meta({ id: 'IncidentForm' });
export type IncidentForm = z.output<typeof incidentFormSchema>;
