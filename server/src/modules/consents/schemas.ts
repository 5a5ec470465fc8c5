import { z } from 'zod';

import { instantSchema } from '../../http/schemas.ts';

/** `isPaper` defaults to false for a guardian of the child, and to true for anyone else. */
export const consentChangeSchema = z
  .object({ isGranted: z.boolean(), isPaper: z.boolean().optional() })
  .meta({ id: 'ConsentChange' });
export type ConsentChange = z.output<typeof consentChangeSchema>;

const consentDecisionSchema = z
  .object({
    userName: z.string(),
    isPaper: z.boolean(),
    isGranted: z.boolean(),
    isInEffect: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'ConsentDecision' });

export const photoConsentSchema = z
  .object({
    isGranted: z.boolean(),
    /** The caller's own answer as a guardian, and the answer on the paper form. Null if there is none. */
    ownAnswer: z.boolean().nullable(),
    paperAnswer: z.boolean().nullable(),
    history: z.array(consentDecisionSchema),
  })
  .meta({ id: 'PhotoConsent' });
export type PhotoConsent = z.output<typeof photoConsentSchema>;
