import { chooseOption, fillFields, findText, tapButton } from '../support/actions';
import { createEmailAddress, PASSWORD } from '../support/api';
import { pickClassList } from '../support/class-lists';
import { PRINCIPAL_PIN, TEACHER_PIN } from '../support/staff';

async function savePin({ t }, page, pin) {
  await fillFields(page, { [t('staff.pin.newPin')]: pin, [t('staff.pin.repeatPin')]: pin });
  await tapButton(page, t('common.save'));
}

export async function registerSchool({ t, openPhone, capturePage }, email) {
  const page = await openPhone('principal');
  await tapButton(page, t('auth.registerSchool'));
  await fillFields(page, {
    [t('settings.schoolName')]: 'Aloe',
    [t('common.fullName')]: 'Anele Dlamini',
    [t('common.email')]: email,
    [t('auth.password')]: PASSWORD,
  });
  await tapButton(page, t('auth.startTrial'));
  await findText(page, t('settings.trialDaysLeft', { count: 14 })).waitFor();
  await capturePage(page, '0-registered');
}

export async function importChildren({ t, pages: { principal }, capturePage, acceptInvite }, language) {
  const email = createEmailAddress();
  await tapButton(principal, t('classLists.import'));
  await pickClassList(principal, t('classLists.chooseFile'), [
    'Name;Surname;DOB;Class;Language;Allergies;Parent;Email',
    `Carli;Botha;15/07/2021;Sunbirds;${language};Peanuts, eggs and bee stings;Marli Botha;${email}`,
    `Ben;Naidoo;25/03/2021;Sunbirds;${language};;;`,
    `Zoë;Botha;20/06/2026;Ladybirds;${language};;Marli Botha;${email}`,
  ]);
  await tapButton(principal, t('classLists.confirm', { count: 3 }));
  await tapButton(principal, t('invites.inviteParents'));
  await tapButton(principal, t('invites.sendCount', { count: 1 }));
  await findText(principal, t('invites.allSentTitle')).waitFor();
  await capturePage(principal, '0-invited-parents');
  await acceptInvite('parent', email);
}

export async function inviteTeacher(week) {
  const { t, pages, openTab, openMenuItem, acceptInvite, capturePage } = week;
  const email = createEmailAddress();
  await openTab(pages.principal, t('tabs.home'));
  await tapButton(pages.principal, t('home.setupSteps.hasTeacher'));
  await fillFields(pages.principal, { [t('common.fullName')]: 'Pieter Marais', [t('common.email')]: email });
  await tapButton(pages.principal, t('classes.class'));
  await chooseOption(pages.principal, 'Sunbirds');
  await tapButton(pages.principal, t('invites.send'));
  await tapButton(pages.principal, t('common.done'));
  await acceptInvite('teacher', email);
  await capturePage(pages.teacher, '0-teacher-joined');
  await openMenuItem(pages.teacher, t('staff.myProfile'));
  await tapButton(pages.teacher, t('staff.pin.title'));
  await savePin(week, pages.teacher, TEACHER_PIN);
  await findText(pages.teacher, t('staff.pin.saved')).waitFor();
  await openTab(pages.teacher, t('tabs.home'));
}

export async function enableBabyReports({ t, pages: { principal }, openMenuItem, openTab }) {
  await openMenuItem(principal, t('settings.title'));
  await principal.getByRole('switch', { name: t('settings.babyAddon') }).click();
  await openTab(principal, t('tabs.home'));
}

export async function startKiosk(week, email) {
  const { t, openPhone, openMenuItem } = week;
  const page = await openPhone('kiosk');
  await fillFields(page, { [t('common.email')]: email, [t('auth.password')]: PASSWORD });
  await tapButton(page, t('auth.signIn'));
  await openMenuItem(page, t('kiosk.title'));
  await tapButton(page, t('kiosk.useThisDevice'));
  await savePin(week, page, PRINCIPAL_PIN);
  await tapButton(page, t('kiosk.start'));
  await findText(page, t('kiosk.tapYourName')).waitFor();
}
