import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import type { Language } from '../../lib/enums.ts';
import type { GeneratedText } from '../ai/schemas.ts';
import { generateDraft } from '../ai/service.ts';
import { getChild } from '../children/service.ts';
import { getReport } from '../reports/service.ts';
import { assertValidTransition } from '../reports/state-machine.ts';
import { selectAssessedSkills } from './queries.ts';

/** Drafts a comment from the rated skills. The stored comment changes only when the teacher saves the draft. */
export async function generateComment(
  dependencies: Dependencies,
  user: CurrentUser,
  reportId: string,
  language?: Language,
): Promise<GeneratedText> {
  const report = await getReport(dependencies, user, 'assessment', reportId);
  assertValidTransition(report, 'edit');
  const skills = (await selectAssessedSkills(dependencies.database, reportId)).filter((skill) => skill.rating);
  if (skills.length === 0) throw new ApiError('NO_RATINGS', `reportId=${reportId} has ratedCount=0`);
  const child = await getChild(dependencies, user, report.childId);
  return generateDraft(dependencies, user, { purpose: 'report_comment', child, skills, language });
}
