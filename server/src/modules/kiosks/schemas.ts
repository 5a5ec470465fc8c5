import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, nameSchema } from '../../http/schemas.ts';
import { CLOCK_METHODS } from '../../lib/enums.ts';
import { pinSchema } from '../staff/profile-schemas.ts';
import { eventTypeSchema } from '../timekeeping/schemas.ts';

export const kioskParamsSchema = z.object({ kioskId: idSchema });
export const newKioskSchema = z.object({ name: nameSchema });

const kioskSummarySchema = z
  .object({ id: idSchema, name: z.string(), createdAt: instantSchema, isLocked: z.boolean() })
  .meta({ id: 'KioskSummary' });

export const kioskOverviewSchema = z
  .object({ items: z.array(kioskSummarySchema), date: dateSchema, dailyCode: z.string() })
  .meta({ id: 'KioskOverview' });
export type KioskOverview = z.output<typeof kioskOverviewSchema>;

export const kioskStateSchema = z
  .object({
    schoolName: z.string(),
    hasProfessionalFeatures: z.boolean(),
    /** Null unless the kiosk is locked. */
    lockedUntil: instantSchema.nullable(),
    staff: z.array(z.object({ id: idSchema, name: z.string() }).meta({ id: 'KioskStaffMember' })),
  })
  .meta({ id: 'KioskState' });
export type KioskState = z.output<typeof kioskStateSchema>;

/** `pin` and `code` need a `userId` with the `pin` or `dailyCode`. `barcode` needs only the `barcode`. */
export const clockCredentialsSchema = z
  .object({
    method: z.enum(CLOCK_METHODS).exclude(['manual']),
    userId: idSchema.optional(),
    pin: pinSchema.optional(),
    dailyCode: z
      .string()
      .regex(/^\d{6}$/)
      .optional(),
    barcode: z.string().max(200).optional(),
  })
  .meta({ id: 'ClockCredentials' });
export type ClockCredentials = z.output<typeof clockCredentialsSchema>;

export const clockConfirmationSchema = z
  .object({ name: z.string(), eventType: eventTypeSchema, occurredAt: instantSchema, className: z.string().nullable() })
  .meta({ id: 'ClockConfirmation' });
export type ClockConfirmation = z.output<typeof clockConfirmationSchema>;
