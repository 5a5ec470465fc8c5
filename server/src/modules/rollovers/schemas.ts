import { z } from 'zod';

import { ageBandSchema, dateSchema, idSchema, yearSchema } from '../../http/schemas.ts';
import { childSummarySchema } from '../children/schemas.ts';
import { classSchema } from '../classes/schemas.ts';

const MAX_OVERRIDE_COUNT = 1000;

/** The `key` of one of the preview's `targetClasses`, or null to archive the child. */
const targetKeySchema = z.string().max(36).nullable();

export const newRolloverSchema = z
  .object({
    fromYear: yearSchema,
    overrides: z
      .array(z.object({ childId: idSchema, targetKey: targetKeySchema }))
      .max(MAX_OVERRIDE_COUNT)
      .optional(),
  })
  .meta({ id: 'NewRollover' });
export type NewRollover = z.output<typeof newRolloverSchema>;

export const rolloverSchema = z
  .object({ fromYear: z.int(), date: dateSchema, movedCount: z.int(), archivedCount: z.int() })
  .meta({ id: 'Rollover' });

const targetClassSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    ageBand: ageBandSchema,
    /**
     * `existing`: the principal already made it. `copy`: it continues a class of the old year.
     * `generated`: it fills an age band that has no class, and is created only if it gets a child.
     */
    origin: z.enum(['existing', 'copy', 'generated']),
  })
  .meta({ id: 'RolloverTargetClass' });
export type TargetClass = z.output<typeof targetClassSchema> & { isBaby: boolean };

const rolloverChildSchema = childSummarySchema
  .pick({ id: true, classId: true, firstName: true, lastName: true, photoUrl: true, dateOfBirth: true })
  .extend({
    targetKey: targetKeySchema,
    /** The target that keeps the child in the current age band. */
    sameBandKey: z.string(),
    /** The age bands above the current one for which the child is too young. */
    tooYoungFor: z.array(ageBandSchema),
  })
  .meta({ id: 'RolloverChild' });
export type RolloverChild = z.output<typeof rolloverChildSchema>;

const rolloverPlanSchema = z
  .object({
    fromYear: z.int(),
    /** True before term 4 of `fromYear`, when a rollover is probably a mistake. */
    isEarly: z.boolean(),
    sourceClasses: z.array(classSchema),
    targetClasses: z.array(targetClassSchema),
    children: z.array(rolloverChildSchema),
  })
  .meta({ id: 'RolloverPlan' });

export const rolloverPreviewSchema = z
  .object({
    /** Null if no child is in a class that can be rolled over. */
    plan: rolloverPlanSchema.nullable(),
    lastRollover: rolloverSchema.nullable(),
  })
  .meta({ id: 'RolloverPreview' });
export type RolloverPreview = z.output<typeof rolloverPreviewSchema>;
