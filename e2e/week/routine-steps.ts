import { expect } from '@playwright/test';

import { chooseOption, confirmDialog, findButton, findText, pickDateTime, tapButton, tapTab } from '../support/actions';
import { findMarkButton } from '../support/attendance';
import { scanCode } from '../support/pickup';
import { enterDigits, TEACHER_PIN } from '../support/staff';

export async function clockTeacher({ t, pages: { kiosk } }, eventType) {
  await tapButton(kiosk, 'Pieter Marais');
  await enterDigits(kiosk, TEACHER_PIN);
  await expect(findText(kiosk, t(`kiosk.greetings.${eventType}`, { name: 'Pieter Marais' }))).toBeVisible();
}

export async function takeRegister({ t, pages: { teacher }, openTab }) {
  await openTab(teacher, t('tabs.home'));
  await tapButton(teacher, t('register.finish', { className: 'Sunbirds' }));
  await tapButton(teacher, t('register.markAll'));
  await expect(findMarkButton(teacher, t('attendance.statuses.present'), 'Carli')).toBeChecked();
}

export async function expectTodayStatus({ t, pages: { parent }, openTab }, name, key) {
  await openTab(parent, t('tabs.today'));
  await tapTab(parent, name);
  await expect(findText(parent, t(key, { name }))).toBeVisible();
}

export async function markBabyLate({ t, pages: { principal }, startNewAction, openTab }) {
  await startNewAction(principal, t('register.title'));
  await tapButton(principal, 'Ladybirds');
  await findMarkButton(principal, t('attendance.statuses.late'), 'Zoë').click();
  await openTab(principal, t('tabs.home'));
  await expect(findText(principal, t('ratios.breachTitle', { count: 1, className: 'Ladybirds' }))).toBeVisible();
}

/** The browser's scanner cannot read the QR code, so the token comes from the response that the parent's app shows. */
export async function readPickupToken({ pages: { parent } }) {
  const response = await parent.waitForResponse(
    (candidate) => candidate.url().endsWith('/home/family') && candidate.status() === 200,
  );
  const { children } = await response.json();
  return children.find(({ firstName }) => firstName === 'Carli').ownPickupPerson.qrToken;
}

export async function collectChild({ t, pages: { kiosk } }, qrToken) {
  await tapButton(kiosk, t('kiosk.scanPickup'));
  await scanCode(kiosk, qrToken);
  await expect(findText(kiosk, 'Marli Botha')).toBeVisible();
  await tapButton(kiosk, t('common.done'));
}

export async function reportAbsence({ t, pages: { parent }, openTab }) {
  await openTab(parent, t('tabs.today'));
  await tapTab(parent, 'Zoë');
  await tapButton(parent, t('attendance.reportAbsence'));
  await chooseOption(parent, t('attendance.reasons.sick'));
  await tapButton(parent, t('attendance.sendReport'));
  await expect(findText(parent, t('attendance.isAbsent', { name: 'Zoë' }))).toBeVisible();
}

export async function requestLeave({ t, pages: { teacher }, openMenuItem }) {
  await openMenuItem(teacher, t('leave.title'));
  await tapButton(teacher, t('leave.request'));
  await pickDateTime(teacher, t('common.firstDay'), '2027-03-22');
  await pickDateTime(teacher, t('common.lastDay'), '2027-03-26');
  await tapButton(teacher, t('leave.send'));
  await expect(findText(teacher, t('leave.requestSent'))).toBeVisible();
}

export async function approveLeave({ t, pages: { principal }, openTab }) {
  await openTab(principal, t('tabs.home'));
  await tapButton(principal, 'Pieter Marais');
  await tapButton(principal, t('leave.approve'));
  await expect(findText(principal, t('leave.currentBalance', { balance: 12 }))).toBeVisible();
}

export async function expectStandardPlan({ t, pages: { teacher, kiosk }, openMenuItem }) {
  await expect(findText(kiosk, t('kiosk.planTitle'))).toBeVisible();
  await openMenuItem(teacher, t('register.listTitle'));
  await tapButton(teacher, 'Sunbirds');
  await expect(findText(teacher, t('errors.codes.PLAN_UPGRADE_REQUIRED'))).toBeVisible();
  await expect(findButton(teacher, t('register.markAll'))).toBeHidden();
}

export async function upgradePlan({ t, translateServerText, pages: { principal }, openTab }) {
  await openTab(principal, t('tabs.home'));
  await tapButton(principal, t('notifications.title'));
  await tapButton(principal, translateServerText('notifications.trial_ended.title'));
  const buttonName = t('settings.choosePlan', { planName: t('settings.plans.professional') });
  await tapButton(principal, buttonName);
  await confirmDialog(principal, t('settings.changePlan'));
  await expect(findButton(principal, buttonName)).toBeHidden();
}

export async function exportPayroll({ t, pages: { principal }, openMenuItem, capturePage }) {
  await openMenuItem(principal, t('payroll.title'));
  await findText(principal, 'Pieter Marais').waitFor();
  await capturePage(principal, '5-payroll');
  const download = principal.waitForEvent('download');
  await tapButton(principal, t('payroll.share'));
  await confirmDialog(principal, t('payroll.shareAnyway'));
  const chunks = await (await (await download).createReadStream()).toArray();
  return chunks.join('');
}

/** Opens each notification of a user, and expects a screen without an error. */
export async function openEveryNotification({ t, pages, openTab, capturePage }, role) {
  const page = pages[role];
  const rows = page.getByRole('button').filter({ hasText: /\S/ });
  let rowCount = 1;
  for (let index = 0; index < rowCount; index++) {
    await openTab(page, t(role === 'parent' ? 'tabs.today' : 'tabs.home'));
    await tapButton(page, t('notifications.title'));
    await rows.first().waitFor();
    if (index === 0) await capturePage(page, `6-${role}`);
    rowCount = await rows.count();
    await rows.nth(index).click();
    await expect(page).not.toHaveURL(/notifications/);
    await capturePage(page, `6-${role}-${index}`);
    await expect(findText(page, t('errors.loadTitle')).or(findText(page, t('errors.notFoundTitle')))).toBeHidden();
  }
}
