import { fillFields, findButton, findText, tapButton } from '../support/actions';
import { createTestSchool } from '../support/api';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';

const getChildId = (firstName) => findDemoId('/children', { firstName });
const getChildPath = async (tab) => `/children/${await getChildId('Ayanda')}?tab=${tab}`;
const getTemplatePath = async () => `/templates/${await findDemoId('/templates', { isBuiltIn: false })}`;
const getRedFlagPath = async () => `/red-flags/${await findDemoId('/red-flags', { childName: 'Ayanda Nkosi' })}`;
const getDraftPath = async () =>
  `/assessments/${await findDemoId(`/assessments?status=draft&childId=${await getChildId('Ayanda')}`, {})}`;

function scrollTo(locator, block = 'start') {
  return locator.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

async function startRecording({ openAs, strings }) {
  const page = await openAs('teacher', await getChildPath('observations'));
  await page.context().grantPermissions(['microphone']);
  await tapButton(page, strings.observations.record);
  await findText(page, /0:0[1-9] \/ 5:00/).waitFor();
  return page;
}

defineRouteScene('templates', 'teacher', '/templates');
defineRouteScene('template', 'teacher', getTemplatePath);
defineRouteScene('template-order', 'teacher', async () => `${await getTemplatePath()}/edit`);
defineRouteScene('observations', 'teacher', () => getChildPath('observations'));
defineRouteScene('red-flags', 'teacher', '/red-flags');
defineRouteScene('red-flag', 'teacher', getRedFlagPath);
defineRouteScene('red-flags-of-child', 'teacher', () => getChildPath('redFlags'));
defineRouteScene('red-flag-in-editor', 'teacher', getDraftPath);
defineRouteScene('red-flag-in-report', 'teacher', async () => `/reports${await getDraftPath()}`);
defineRouteScene('class-rating', 'teacher', async () => {
  const classId = await findDemoId('/classes', { name: 'Meerkats' });
  return `/classes/${classId}/ratings?templateId=${await findDemoId('/templates', { ageBand: '3-4y' })}`;
});

defineScene('red-flags-empty', async ({ openAs }) => openAs((await createTestSchool()).teacher, '/red-flags'));

defineScene('template-library', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/templates/new');
  await fillFields(page, { [strings.templates.search]: 'ball' });
  await page.getByRole('checkbox').nth(1).click();
  return page;
});

defineScene('child-progress', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `/children/${await getChildId('Zoë')}`);
  await scrollTo(findButton(page, strings.assessments.compareTerms));
  return page;
});

defineScene('child-progress-terms', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `/children/${await getChildId('Zoë')}`);
  await tapButton(page, strings.assessments.compareTerms);
  await scrollTo(findButton(page, strings.assessments.latestTerm));
  return page;
});

defineScene('assessment-rate-rest', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getDraftPath());
  await scrollTo(findButton(page, strings.ai.write), 'end');
  return page;
});

defineScene('assessment-ai-draft', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getDraftPath());
  await tapButton(page, strings.ai.write);
  await scrollTo(findText(page, strings.ai.pleaseReview));
  return page;
});

defineScene('observation-recording', startRecording);

defineScene('observation-transcribed', async (scene) => {
  const page = await startRecording(scene);
  await tapButton(page, scene.strings.observations.stop);
  await findText(page, scene.strings.observations.checkTranscript).waitFor();
  return page;
});

defineScene('observation-microphone-denied', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getChildPath('observations'));
  await tapButton(page, strings.observations.record);
  await findText(page, strings.observations.microphoneDeniedTitle).waitFor();
  return page;
});

defineScene('observation-invalid', async ({ openAs, strings }) => {
  const page = await openAs('teacher', '/observations/new');
  await tapButton(page, 'Ayanda Nkosi');
  await tapButton(page, strings.common.save);
  await page.getByRole('alert').waitFor();
  return page;
});

defineScene('observation-edit', async ({ openAs }) => {
  const page = await openAs('teacher', await getChildPath('observations'));
  await tapButton(page, 'Clapped the syllables');
  return page;
});

defineScene('assessment-unused-ai-draft', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getDraftPath());
  await tapButton(page, strings.ai.write);
  await findText(page, strings.ai.pleaseReview).waitFor();
  await tapButton(page, strings.reports.submit);
  return page;
});

defineScene('red-flag-invalid', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `/red-flags/new?childId=${await getChildId('Ayanda')}`);
  await tapButton(page, strings.common.save);
  await page.getByRole('alert').waitFor();
  return page;
});

defineScene('red-flag-unused-ai-draft', async ({ openAs, strings }) => {
  const page = await openAs('teacher', await getRedFlagPath());
  await tapButton(page, strings.ai.write);
  await findText(page, strings.ai.pleaseReview).waitFor();
  await tapButton(page, strings.common.save);
  await findText(page, strings.ai.decideFirst).waitFor();
  return page;
});

defineScene('template-invalid', async ({ openAs, strings }) => {
  const page = await openAs('teacher', `${await getTemplatePath()}/copy`);
  await fillFields(page, { [strings.templates.name]: '' });
  await tapButton(page, strings.common.save);
  await page.getByRole('alert').waitFor();
  return page;
});
