import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { listSubmittedAssessments } from '../assessments/list-service.ts';
import { listSubmittedBabyReports } from '../baby-reports/service.ts';
import { listSubmittedIncidents } from '../incidents/list-service.ts';
import type { ApprovalQueue } from './schemas.ts';

export async function getApprovalQueue(dependencies: Dependencies, user: CurrentUser): Promise<ApprovalQueue> {
  const [incidents, assessments, babyReports] = await Promise.all([
    listSubmittedIncidents(dependencies, user),
    listSubmittedAssessments(dependencies, user),
    listSubmittedBabyReports(dependencies, user),
  ]);
  return { incidents, assessments, babyReports };
}
