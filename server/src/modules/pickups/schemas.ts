import { z } from 'zod';

import { createListSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { PICKUP_METHODS, PICKUP_REFUSAL_REASONS } from '../../lib/enums.ts';
import { childSummarySchema } from '../children/schemas.ts';
import { contactRelationSchema } from '../guardians/schemas.ts';

/** The most characters that any QR code holds. */
const MAX_QR_LENGTH = 7089;

export const pickupParamsSchema = z.object({ pickupId: idSchema });

/** Takes whatever the camera read: text that is no token is not authorised, and is no validation error. */
export const scanSchema = z.object({ qrToken: z.string().max(MAX_QR_LENGTH) });

export const pickupSummarySchema = z
  .object({ personName: z.string(), occurredAt: instantSchema })
  .meta({ id: 'PickupSummary' });

const loggedPickupSchema = z
  .object({
    id: idSchema,
    occurredAt: instantSchema,
    person: z.object({
      name: z.string(),
      relation: contactRelationSchema,
      photoUrl: z.string().nullable(),
      /** The last four characters. Null on a kiosk. */
      idNumberSuffix: z.string().nullable(),
    }),
    child: childSummarySchema.pick({ id: true, firstName: true, lastName: true, className: true, photoUrl: true }),
    custodyNote: z.string().nullable(),
    /** The child's previous pickup today. */
    earlierPickup: pickupSummarySchema.nullable(),
    /** Whether a pickup by this person was voided today. */
    hasVoidedPickup: z.boolean(),
  })
  .meta({ id: 'LoggedPickup' });
export type LoggedPickup = z.output<typeof loggedPickupSchema>;

export const scanResultSchema = z
  .object({
    isAuthorised: z.boolean(),
    /** The code is active, but a staff member who may read the child's custody note must scan it. */
    isStaffRequired: z.boolean(),
    /** Null unless `isAuthorised`. */
    pickup: loggedPickupSchema.nullable(),
  })
  .meta({ id: 'PickupScanResult' });
export type ScanResult = z.output<typeof scanResultSchema>;

/** `date` defaults to today. */
export const logQuerySchema = z.object({ date: dateSchema.optional() });

const logEntrySchema = z
  .object({
    id: idSchema,
    outcome: z.enum(['collected', 'voided', ...PICKUP_REFUSAL_REASONS]).meta({ id: 'PickupOutcome' }),
    occurredAt: instantSchema,
    childId: idSchema.nullable(),
    childName: z.string().nullable(),
    personName: z.string().nullable(),
    method: z.enum(PICKUP_METHODS),
    /** The name of the staff member or the kiosk. */
    recorderName: z.string().nullable(),
    canVoid: z.boolean(),
  })
  .meta({ id: 'PickupLogEntry' });
export type LogEntry = z.output<typeof logEntrySchema>;

export const logSchema = createListSchema(logEntrySchema);
