import { tapButton } from '../support/actions';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';

const getAssessmentPath = async (status) => `/assessments/${await findDemoId(`/assessments?status=${status}`, {})}`;
const getClassPath = async () => `/classes/${await findDemoId('/classes', { name: 'Sunbirds' })}/assessments`;

defineRouteScene('assess', 'teacher', '/assess');
defineRouteScene('class-assessments', 'teacher', getClassPath);
defineRouteScene(
  'child-reports',
  'teacher',
  async () => `/children/${await findDemoId('/children', { firstName: 'Carli' })}?tab=reports`,
);
defineRouteScene('assessment-editor', 'teacher', () => getAssessmentPath('draft'));
defineRouteScene('assessment-returned', 'teacher', () => getAssessmentPath('returned'));
defineRouteScene('approval-queue', 'principal', '/approve');
defineRouteScene('report-preview', 'principal', async () => `/reports${await getAssessmentPath('submitted')}`);

defineScene('template-sheet', async ({ openAs }) => {
  const page = await openAs('teacher', await getClassPath());
  await tapButton(page, 'Bongani Radebe');
  return page;
});

defineScene('assessment-comment', async ({ openAs }) => {
  const page = await openAs('teacher', await getAssessmentPath('returned'));
  await page.getByRole('tab').nth(1).click();
  await page.getByRole('textbox').first().focus();
  return page;
});

defineScene('report-return-sheet', async ({ openAs, strings }) => {
  const page = await openAs('principal', `/reports${await getAssessmentPath('submitted')}`);
  await tapButton(page, strings.reports.return);
  return page;
});

defineRouteScene('report-parent', 'parent', async () => {
  const childId = await findDemoId('/children', { firstName: 'Carli' });
  return `/family/reports/assessments/${await findDemoId(`/assessments?status=approved&childId=${childId}`, {})}`;
});

defineRouteScene('assessment-progress', 'principal', '/assessments');
defineRouteScene('assessment-new', 'teacher', '/assessments/new');
defineRouteScene('assessment-read-only', 'teacher', () => getAssessmentPath('submitted'));

defineScene('assessment-note', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getAssessmentPath('draft'));
  await tapButton(page, strings.assessments.note);
  return page;
});

defineScene('assessment-saving', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getAssessmentPath('draft'));
  await page.route('**/submit', () => undefined);
  await tapButton(page, strings.reports.submit);
  return page;
});

defineScene('class-template-sheet', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getClassPath());
  await tapButton(page, strings.assessments.rateClass);
  return page;
});

defineScene('report-revision', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `/reports${await getAssessmentPath('approved')}`);
  await tapButton(page, strings.reports.revise);
  return page;
});
