import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { listSubmittedAssessments } from '../assessments/list-service.ts';
import type { ApprovalQueue } from './schemas.ts';

export async function getApprovalQueue(dependencies: Dependencies, user: CurrentUser): Promise<ApprovalQueue> {
  return { assessments: await listSubmittedAssessments(dependencies, user) };
}
