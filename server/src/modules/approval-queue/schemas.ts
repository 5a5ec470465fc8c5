import { z } from 'zod';

import { assessmentSummarySchema } from '../assessments/schemas.ts';

export const approvalQueueSchema = z
  .object({ assessments: z.array(assessmentSummarySchema) })
  .meta({ id: 'ApprovalQueue' });
export type ApprovalQueue = z.output<typeof approvalQueueSchema>;
