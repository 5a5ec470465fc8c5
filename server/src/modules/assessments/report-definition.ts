import type { AssessmentRow } from '../../db/tables/assessments.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError } from '../../http/errors.ts';
import { getLocalizedField, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { getSchoolDate } from '../../lib/school-time.ts';
import { formatAge } from '../../pdf/age.ts';
import { describeTermAttendance } from '../attendance/child-service.ts';
import { getChild } from '../children/service.ts';
import { findClass } from '../classes/queries.ts';
import type { Report } from '../reports/queries.ts';
import type { ReportDefinition } from '../reports/report-definition.ts';
import type { Submission } from '../reports/schemas.ts';
import { freezeSuggestions, loadPrintedSuggestions } from './parent-suggestions.ts';
import type { AssessmentPdfContent } from './pdf.ts';
import { insertAssessments, selectAssessmentRow, selectSkillRatings, upsertSkillRatings } from './queries.ts';
import { getAssessedAreas, getAssessment } from './service.ts';

async function assertComplete(
  transaction: Dependencies,
  user: CurrentUser,
  report: Report,
  { isMissingTranslationConfirmed }: Submission,
): Promise<void> {
  const assessment = await getAssessment(transaction, user, report.id);
  if (assessment.ratedCount === 0) throw new ApiError('NO_RATINGS', `reportId=${report.id} has ratedCount=0`);

  const hasComment = assessment.commentEn !== '' || assessment.commentAf !== '';
  const missingLanguage = assessment.guardianLanguages.find(
    (language) => getLocalizedField(assessment, 'comment', language) === '',
  );
  if (hasComment && missingLanguage && !isMissingTranslationConfirmed) {
    throw new ApiError(
      'COMMENT_LANGUAGE_MISSING',
      `A guardian reads language=${missingLanguage}, which has no comment; add it or set isMissingTranslationConfirmed`,
    );
  }
}

/** Falls back to the comment in the other language, under a heading that names that language. */
function selectComment(assessment: AssessmentRow, language: Language): AssessmentPdfContent['comment'] {
  const t = getTranslator(language);
  const text = getLocalizedField(assessment, 'comment', language);
  const heading = t('assessments.comment');
  if (text) return { heading, text };
  const otherText = assessment.commentEn || assessment.commentAf;
  return otherText ? { heading: t('assessments.inOtherLanguage', { heading }), text: otherText } : undefined;
}

async function loadPdfContent(
  dependencies: Dependencies,
  user: CurrentUser,
  report: Report,
  language: Language,
): Promise<AssessmentPdfContent> {
  const { database, clock } = dependencies;
  const t = getTranslator(language);
  const assessment = await selectAssessmentRow(database, report.id);
  const child = await getChild(dependencies, user, report.childId);
  const schoolClass = await findClass(database, report.schoolId, assessment.classId);
  const templateName = getLocalizedField(assessment, 'templateName', language);
  const termName = t('assessments.term', { term: assessment.term, year: assessment.year });
  const reportDate = getSchoolDate(report.submittedAt ?? clock.getTime());
  const areas = await getAssessedAreas(dependencies, report.id, language);
  return {
    language,
    title: [report.childName, templateName, termName].join(' · '),
    subtitle: [t('assessments.title'), templateName, termName].join(' · '),
    childName: report.childName,
    childDetails: [
      schoolClass?.name ?? child.className,
      formatAge(child.dateOfBirth, reportDate, language),
      t('assessments.teacher', { name: report.authorName }),
      ...(await describeTermAttendance(dependencies, user, child.id, assessment, language)),
    ],
    comment: selectComment(assessment, language),
    suggestions: await loadPrintedSuggestions(dependencies, report, assessment, areas, language),
    areas,
  };
}

export const assessmentReportDefinition: ReportDefinition<AssessmentPdfContent> = {
  reportType: 'assessment',
  path: '/assessments',
  operationNoun: 'Assessment',
  async prepareSubmission(transaction, user, report, submission) {
    await assertComplete(transaction, user, report, submission);
    await freezeSuggestions(transaction, report);
  },
  loadPdfContent,
  async getNotificationParams({ database }, report) {
    const { term, templateNameEn, templateNameAf } = await selectAssessmentRow(database, report.id);
    return { term, templateNameEn, templateNameAf };
  },
  async copyContent({ database }, report, nextVersionId) {
    await insertAssessments(database, [{ ...(await selectAssessmentRow(database, report.id)), id: nextVersionId }]);
    const ratings = await selectSkillRatings(database, report.id);
    await upsertSkillRatings(
      database,
      ratings.map((rating) => ({ ...rating, assessmentId: nextVersionId })),
    );
  },
};
