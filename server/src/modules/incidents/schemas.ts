import { z } from 'zod';

import {
  createListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { SIGNERS } from '../../lib/enums.ts';
import { reportFilterSchema, reportParamsSchema, reportSchema } from '../reports/schemas.ts';
import { findBodyRegion } from './body-map.ts';
import { FIELD_MAXIMUMS, INCIDENT_TYPES, LOCATIONS, SEVERITIES } from './form.ts';
import { answersSchema, bodyFigureSchema, bodyViewSchema, sectionKeySchema } from './form-schemas.ts';

const incidentTypeSchema = z.enum(INCIDENT_TYPES).meta({ id: 'IncidentType' });
const severitySchema = z.enum(SEVERITIES).meta({ id: 'IncidentSeverity' });
const sectionsSchema = z.partialRecord(sectionKeySchema, answersSchema);
const fractionSchema = z.number().min(0).max(1);
const noteSchema = createTextSchema(200);
const signingTimeSchema = z.iso.datetime({ offset: true });

const bodyPointShape = {
  view: bodyViewSchema,
  x: fractionSchema,
  y: fractionSchema,
  bodyPart: z.string(),
  note: noteSchema,
};

const bodyPointSchema = z
  .strictObject(bodyPointShape)
  .refine((point) => findBodyRegion(point, 'en'), { path: ['bodyPart'] })
  .meta({ id: 'BodyPoint' });

const photoSchema = z.strictObject({ mediaId: idSchema, caption: noteSchema }).meta({ id: 'IncidentPhoto' });

const signatureSchema = z
  .object({ signer: z.enum(SIGNERS), name: z.string(), mediaId: idSchema, signedAt: signingTimeSchema })
  .meta({ id: 'IncidentSignature' });

/** The status, with `approved` divided by whether a guardian is to sign. */
const stageSchema = z
  .enum(['draft', 'submitted', 'unsigned', 'acknowledged', 'restricted'])
  .meta({ id: 'IncidentStage' });
export type IncidentStage = z.output<typeof stageSchema>;

export const incidentSummarySchema = reportSchema
  .extend({
    stage: stageSchema,
    className: z.string(),
    date: dateSchema.nullable(),
    time: timeSchema.nullable(),
    location: z.enum(LOCATIONS).nullable(),
    type: incidentTypeSchema.nullable(),
    typeLabel: z.string().nullable(),
    severity: severitySchema.nullable(),
    isAbuseSuspected: z.boolean(),
    /** The guardians who could sign, until one has. It is empty for a parent. */
    unsignedGuardianNames: z.array(z.string()),
    acknowledgedAt: signingTimeSchema.nullable(),
  })
  .meta({ id: 'IncidentSummary' });
export type IncidentSummary = z.output<typeof incidentSummarySchema>;

export const incidentListSchema = createListSchema(incidentSummarySchema);

export const incidentSchema = incidentSummarySchema
  .extend({
    sections: sectionsSchema,
    bodyPoints: z.array(bodyPointSchema),
    photos: z.array(photoSchema),
    signatures: z.array(signatureSchema),
  })
  .meta({ id: 'Incident' });
export type Incident = z.output<typeof incidentSchema>;

const formattedSectionSchema = z
  .object({
    key: sectionKeySchema,
    title: z.string(),
    rows: z.array(z.object({ label: z.string(), text: z.string() })),
  })
  .meta({ id: 'FormattedSection' });

/** An incident with its answers as text in one language, as a parent's screen and the PDF show it. */
export const formattedIncidentSchema = incidentSchema
  .extend({
    sections: z.array(formattedSectionSchema),
    bodyFigure: bodyFigureSchema,
    bodyPoints: z.array(z.object({ ...bodyPointShape, label: z.string() })),
  })
  .meta({ id: 'FormattedIncident' });
export type FormattedIncident = z.output<typeof formattedIncidentSchema>;

export const incidentFilterSchema = reportFilterSchema.extend({
  stage: stageSchema.optional(),
  classId: idSchema.optional(),
  type: incidentTypeSchema.optional(),
  severity: severitySchema.optional(),
});
export type IncidentFilter = z.output<typeof incidentFilterSchema>;

/** A section in `sections` replaces the prefilled one. */
export const newIncidentSchema = z.object({
  clientId: idSchema,
  childId: idSchema,
  sections: sectionsSchema.optional(),
});
export type NewIncident = z.output<typeof newIncidentSchema>;

/** Each section or list that is present replaces the stored one. */
export const incidentChangesSchema = z
  .object({
    clientId: idSchema,
    sections: sectionsSchema,
    bodyPoints: z.array(bodyPointSchema).max(FIELD_MAXIMUMS.body_map),
    photos: z.array(photoSchema).max(FIELD_MAXIMUMS.photos),
  })
  .partial()
  .meta({ id: 'IncidentChanges' });
export type IncidentChanges = z.output<typeof incidentChangesSchema>;

export const signatureParamsSchema = reportParamsSchema.extend({ signer: z.enum(SIGNERS).exclude(['parent']) });
export type SignatureParams = z.output<typeof signatureParamsSchema>;

export const acknowledgementSchema = z.object({ mediaId: idSchema });

export const newSignatureSchema = acknowledgementSchema.extend({
  clientId: idSchema.optional(),
  signedAt: signingTimeSchema.refine((instant) => instant >= '2000', 'invalid').optional(),
});
export type NewSignature = z.output<typeof newSignatureSchema>;

export const monthParamsSchema = z.object({ month: monthSchema });

const breakdownSchema = z
  .object({
    dimension: z.enum(['type', 'severity', 'location', 'class', 'timeOfDay']),
    title: z.string(),
    rows: z.array(z.object({ key: z.string(), label: z.string(), incidentCount: z.int() })),
  })
  .meta({ id: 'IncidentBreakdown' });
export type Breakdown = z.output<typeof breakdownSchema>;

export const monthlySummarySchema = z
  .object({
    month: monthSchema,
    fileName: z.string(),
    incidentCount: z.int(),
    /** This month and the five before it, earliest first. */
    trend: z.array(z.object({ month: z.string(), incidentCount: z.int() })),
    stages: z.array(z.object({ stage: stageSchema, label: z.string(), incidentCount: z.int() })),
    breakdowns: z.array(breakdownSchema),
    incidents: z.array(incidentSummarySchema),
  })
  .meta({ id: 'MonthlyIncidentSummary' });
export type MonthlySummary = z.output<typeof monthlySummarySchema>;
