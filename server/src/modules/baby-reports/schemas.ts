import { z } from 'zod';

import { BABY_ENTRY_TYPES, FEED_TYPES, MOODS, NAPPY_CONDITIONS, PORTIONS } from '../../db/tables/baby-reports.ts';
import { createListSchema, createTextSchema, dateSchema, idSchema, timeSchema } from '../../http/schemas.ts';
import { reportSchema } from '../reports/schemas.ts';

const entryTypeSchema = z.enum(BABY_ENTRY_TYPES).meta({ id: 'BabyEntryType' });
const moodSchema = z.enum(MOODS).meta({ id: 'Mood' });

const entryValueSchema = z
  .object({
    feedType: z.enum(FEED_TYPES),
    volumeMl: z.int('invalid_volume').min(1, 'invalid_volume').max(500, 'invalid_volume'),
    portion: z.enum(PORTIONS),
    endTime: timeSchema,
    condition: z.enum(NAPPY_CONDITIONS),
    temperature: z.number(),
    mood: moodSchema,
    mediaId: idSchema,
    note: z.string(),
  })
  .partial()
  .meta({ id: 'BabyEntryValue' });

/** Degrees Celsius to one decimal: a number, or text with a decimal point or comma. */
const temperatureSchema = z
  .union([z.number(), z.string()])
  .transform((temperature) => Math.round(10 * Number(String(temperature).replace(',', '.'))) / 10)
  .refine((temperature) => temperature >= 30 && temperature <= 45, 'invalid_temperature');

/** Identifies an outbox write and its report. A phone that is offline does not know the report's id. */
export const entryWriteSchema = z.object({ clientId: idSchema, childId: idSchema, date: dateSchema });
export type EntryWrite = z.output<typeof entryWriteSchema>;

export const entryChangeSchema = entryWriteSchema.extend({
  time: timeSchema,
  value: entryValueSchema.extend({ temperature: temperatureSchema.optional(), note: createTextSchema(500).optional() }),
});
export type EntryChange = z.output<typeof entryChangeSchema>;

export const newEntrySchema = entryChangeSchema.extend({ type: entryTypeSchema });
export type NewEntry = z.output<typeof newEntrySchema>;

export const entryParamsSchema = z.object({ entryId: idSchema });
export const dayParamsSchema = z.object({ date: dateSchema });

const babyTotalsSchema = z
  .object({
    feedCount: z.int(),
    milkVolumeMl: z.int(),
    sleepCount: z.int(),
    sleepMinutes: z.int(),
    nappyCount: z.int(),
    healthNoteCount: z.int(),
    maxTemperature: z.number().nullable(),
    lastMood: moodSchema.nullable(),
  })
  .meta({ id: 'BabyTotals' });
export type BabyTotals = z.output<typeof babyTotalsSchema>;

export const babyReportSummarySchema = reportSchema
  .extend({
    date: dateSchema,
    childPhotoUrl: z.string().nullable(),
    totals: babyTotalsSchema,
    photoIds: z.array(idSchema),
  })
  .meta({ id: 'BabyReportSummary' });

const babyEntrySchema = z
  .object({ id: idSchema, type: entryTypeSchema, time: timeSchema, value: entryValueSchema })
  .meta({ id: 'BabyEntry' });

export const babyReportSchema = babyReportSummarySchema
  .extend({ entries: z.array(babyEntrySchema) })
  .meta({ id: 'BabyReport' });
export type BabyReport = z.output<typeof babyReportSchema>;

export const babyReportListSchema = createListSchema(babyReportSummarySchema);
export const babyDaySchema = createListSchema(babyReportSchema);

export const entryResultSchema = z
  .object({ reportId: idSchema, report: babyReportSchema })
  .meta({ id: 'BabyEntryResult' });
export type EntryResult = z.output<typeof entryResultSchema>;
