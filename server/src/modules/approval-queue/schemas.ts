import { z } from 'zod';

import { assessmentSummarySchema } from '../assessments/schemas.ts';
import { babyReportSummarySchema } from '../baby-reports/schemas.ts';
import { incidentSummarySchema } from '../incidents/schemas.ts';

export const approvalQueueSchema = z
  .object({
    incidents: z.array(incidentSummarySchema),
    assessments: z.array(assessmentSummarySchema),
    babyReports: z.array(babyReportSummarySchema),
  })
  .meta({ id: 'ApprovalQueue' });
export type ApprovalQueue = z.output<typeof approvalQueueSchema>;
