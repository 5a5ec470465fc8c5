import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from '../../http/schemas.ts';
import { CLOSURE_TYPES } from '../../lib/enums.ts';

const closureTypeSchema = z.enum(CLOSURE_TYPES).meta({ id: 'ClosureType' });

export const closureParamsSchema = z.object({ closureId: idSchema });

/** `endDate` defaults to `startDate`. */
export const newClosureSchema = z
  .object({ type: closureTypeSchema, name: nameSchema, startDate: dateSchema, endDate: dateSchema.optional() })
  .meta({ id: 'NewClosure' });
export type NewClosure = z.output<typeof newClosureSchema>;

export const closureSchema = z
  .object({ id: idSchema, type: closureTypeSchema, name: z.string(), startDate: dateSchema, endDate: dateSchema })
  .meta({ id: 'Closure' });

/** `name` is that of the holiday or closure, and null for a weekday on which the school never opens. */
export const closedDaySchema = z.object({ date: dateSchema, name: z.string().nullable() }).meta({ id: 'ClosedDay' });
export type ClosedDay = z.output<typeof closedDaySchema>;

export const calendarYearSchema = z
  .object({
    closures: z.array(closureSchema),
    statutoryHolidays: z.array(z.object({ date: dateSchema, name: z.string() })),
  })
  .meta({ id: 'CalendarYear' });
export type CalendarYear = z.output<typeof calendarYearSchema>;
