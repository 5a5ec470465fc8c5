import { expect } from '@playwright/test';

import { chooseOption, fillFields, findButton, findText, tapButton, tapTab } from '../support/actions';
import { addSignature } from '../support/care';

async function submitReport({ t, pages: { teacher } }) {
  await tapButton(teacher, t('reports.submit'));
  await expect(findButton(teacher, t('reports.submit'))).toBeHidden();
}

export async function recordObservation({ t, pages: { teacher }, startNewAction }) {
  await startNewAction(teacher, t('observations.observation'));
  await tapButton(teacher, 'Carli Botha');
  await fillFields(teacher, { [t('observations.prompt')]: 'Counted ten blocks.' });
  await tapButton(teacher, t('common.save'));
  await expect(findText(teacher, t('observations.savedToast'))).toBeVisible();
}

export async function recordNappy({ t, pages: { teacher }, startNewAction }) {
  await startNewAction(teacher, t('babyReports.babyReport'));
  await tapButton(teacher, 'Zoë Botha');
  await tapButton(teacher, t('babyReports.entryTypes.nappy'));
  await chooseOption(teacher, t('babyReports.conditions.wet'));
  await tapButton(teacher, t('common.save'));
  await expect(findText(teacher, t('babyReports.nappies.wet'))).toBeVisible();
}

export async function submitBabyReport(week) {
  const { t, pages, startNewAction } = week;
  await startNewAction(pages.teacher, t('babyReports.babyReport'));
  await tapButton(pages.teacher, 'Zoë Botha');
  await submitReport(week);
}

export async function draftIncident(week) {
  const { t, translateServerText, startNewAction } = week;
  const page = week.pages.teacher;
  const getFieldLabel = (key) => translateServerText(`incidentForm.fields.${key}`);
  async function finishSection(...optionKeys) {
    for (const key of optionKeys) {
      const options = page.getByRole('radio', {
        name: translateServerText(`incidentForm.options.${key}`),
        exact: true,
      });
      await options.first().waitFor();
      for (const option of await options.all()) await option.click();
    }
    await tapButton(page, t('incidents.wizard.next', { title: '' }));
  }

  await startNewAction(page, t('incidents.incident'));
  await tapButton(page, 'Carli Botha');
  await finishSection('playground');
  await finishSection('fall', 'minor', 'no');
  await fillFields(page, { [getFieldLabel('account')]: 'Tripped on the step.' });
  await finishSection();
  await findText(page, getFieldLabel('hasNoInjury')).click();
  await finishSection('no');
  await fillFields(page, {
    [getFieldLabel('responsibleAdult')]: 'Pieter Marais',
    [getFieldLabel('adultCount')]: '2',
    [getFieldLabel('childCount')]: '3',
  });
  await finishSection();
  await fillFields(page, { [getFieldLabel('witnessName')]: 'Anele Dlamini' });
  await finishSection('principal', 'saw_event');
  await finishSection('none_needed');
  await finishSection();
  await chooseOption(page, translateServerText('incidentForm.options.not_yet'));
  await fillFields(page, { [getFieldLabel('delayReason')]: 'No signal' });
  for (let sectionNumber = 11; sectionNumber < 15; sectionNumber++) await finishSection();
  await addSignature(page, t('signatures.signAs.teacher'), t('signatures.save'));
  await addSignature(page, t('signatures.signAs.witness'), t('signatures.save'));
  await tapButton(page, t('reports.submit'));
  await expect(findText(page, t('errors.codes.NETWORK_ERROR'))).toBeVisible();
  await week.capturePage(page, '2-incident-offline');
  await tapButton(page, t('incidents.wizard.close'));
}

export async function submitIncident(week) {
  await week.openTab(week.pages.teacher, week.t('tabs.home'));
  await tapButton(week.pages.teacher, 'Carli Botha');
  await submitReport(week);
}

export async function approveReport({ t, pages: { principal }, openTab }, childName) {
  await openTab(principal, t('tabs.approve'));
  await tapButton(principal, childName);
  await tapButton(principal, t('reports.approve'));
  await principal.waitForURL(/approve/);
  await expect(findButton(principal, childName)).toBeHidden();
}

export async function acknowledgeIncident(week) {
  const { t, openTab, capturePage } = week;
  const page = week.pages.parent;
  await openTab(page, t('tabs.today'));
  await capturePage(page, '2-parent');
  await tapButton(page, t('incidents.toSign'));
  await addSignature(page, t('incidents.acknowledge'), t('signatures.save'));
  await openTab(page, t('tabs.today'));
  await expect(findButton(page, t('incidents.toSign'))).toBeHidden();
}

export async function assessChild(week, language) {
  const { t, openTab } = week;
  const page = week.pages.teacher;
  await openTab(page, t('tabs.assess'));
  await tapButton(page, 'Sunbirds');
  await tapButton(page, 'Carli Botha');
  await page.getByRole('button', { name: /Mathematics|Wiskunde/ }).click();
  await chooseOption(page, t('assessments.ratings.achieved'));
  await fillFields(page, {
    [t('assessments.commentIn', { language: t(`common.languages.${language}`) })]: 'Carli: 1, 2, 3!',
  });
  await submitReport(week);
}

export async function returnAssessment({ t, pages: { principal }, openTab }) {
  await openTab(principal, t('tabs.approve'));
  await tapButton(principal, 'Carli Botha');
  await tapButton(principal, t('reports.return'));
  await fillFields(principal, { [t('reports.returnReason')]: 'Check the first skill.' });
  await tapButton(principal, t('reports.return'));
  await expect(findText(principal, t('reports.queueEmptyTitle'))).toBeVisible();
}

export async function resubmitAssessment(week) {
  const { t, pages, openTab } = week;
  await openTab(pages.teacher, t('tabs.home'));
  await tapButton(pages.teacher, 'Carli Botha Check the first skill.');
  await chooseOption(pages.teacher, t('assessments.ratings.emerging'));
  await submitReport(week);
}

export async function shareAssessment({ t, translateServerText, pages: { parent }, openTab }) {
  await openTab(parent, t('tabs.today'));
  await tapTab(parent, 'Carli');
  await parent.getByRole('button', { name: /Mathematics|Wiskunde/ }).click();
  const download = parent.waitForEvent('download');
  await tapButton(parent, t('reports.sharePdf'));
  const termText = translateServerText('assessments.term', { term: 1, year: 2027 }).replace(',', '');
  expect((await download).suggestedFilename()).toContain(termText);
}
