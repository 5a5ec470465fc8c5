import { chooseOption, fillFields, findText, tapButton, tapTab } from '../support/actions';
import { createBabySchool } from '../support/care';
import { defineRouteScene, defineScene, findDemoId } from '../support/scenes';

const getChildPath = async (firstName) => `/children/${await findDemoId('/children', { firstName })}`;
const getTimelinePath = async (firstName) => `${await getChildPath(firstName)}/baby-report`;
const getReportPath = async (fields) => `/baby-reports/${await findDemoId('/baby-reports', fields)}`;

defineRouteScene('baby-class', 'thandi', '/baby-reports');
defineRouteScene('baby-timeline', 'thandi', () => getTimelinePath('Sipho'));
defineRouteScene('baby-timeline-empty', 'thandi', () => getTimelinePath('Yusuf'));
defineRouteScene('baby-review', 'principal', () => getReportPath({ childName: 'Leah Jacobs' }));
defineRouteScene('baby-parent', 'parent', async () => `/family${await getReportPath({ status: 'approved' })}`);
defineRouteScene('consents-parent', 'parent', '/my-child?tab=consents');
defineRouteScene('consents-principal', 'principal', async () => `${await getChildPath('Zoë')}?tab=consents`);

for (const type of ['feed', 'sleep', 'nappy', 'health', 'mood']) {
  defineScene(`baby-entry-${type}`, async ({ openAs, strings }) => {
    const page = await openAs('thandi', await getTimelinePath('Sipho'));
    await tapButton(page, strings.babyReports.entryTypes[type]);
    return page;
  });
}

for (const [name, path] of Object.entries({ today: '/today', list: '/my-child?tab=babyReports' })) {
  defineScene(`baby-parent-${name}`, async ({ openAs }) => {
    const page = await openAs('parent', path);
    await tapTab(page, 'Zoë');
    return page;
  });
}

// The browser context is not granted the camera.
defineScene('camera-denied', async ({ openAs, strings }) => {
  const page = await openAs('thandi', await getTimelinePath('Zoë'));
  await tapButton(page, strings.babyReports.entryTypes.photo);
  await tapButton(page, strings.photos.take);
  await findText(page, strings.photos.deniedTitle).waitFor();
  return page;
});

defineScene('baby-approval', async ({ openAs, strings }) => {
  const page = await openAs('principal', '/approve');
  await tapTab(page, strings.reports.queueFilters.babyReports);
  await page.getByRole('checkbox').first().click();
  return page;
});

defineScene('baby-entry-invalid', async ({ openAs, strings }) => {
  const page = await openAs('thandi', await getTimelinePath('Sipho'));
  await tapButton(page, strings.babyReports.entryTypes.health);
  await fillFields(page, { [strings.babyReports.fields.temperature]: '379' });
  await tapButton(page, strings.common.save);
  await page.getByRole('alert').waitFor();
  return page;
});

defineScene('baby-asleep', async ({ openAs, strings }) => {
  const { teacher, childId } = await createBabySchool();
  const page = await openAs(teacher, `/children/${childId}/baby-report`);
  await tapButton(page, strings.babyReports.entryTypes.sleep);
  await tapButton(page, strings.common.save);
  await findText(page, strings.reports.deleteDraft).waitFor();
  return page;
});

defineScene('baby-addon-off', async ({ openAs }) => {
  const { principal } = await createBabySchool();
  await principal.patch('/school', { babyAddon: false });
  return openAs(principal, '/baby-reports');
});

defineScene('baby-photo', async ({ openAs, strings }) => {
  const page = await openAs('principal', `/reports${await getReportPath({ status: 'approved' })}`);
  await tapButton(page, strings.photos.open);
  return page;
});

defineScene('consent-withdrawal', async ({ openAs, strings }) => {
  const page = await openAs('principal', `${await getChildPath('Zoë')}?tab=consents`);
  await chooseOption(page, strings.consents.refuse);
  return page;
});
