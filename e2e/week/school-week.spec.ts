import { expect } from '@playwright/test';

import { disconnectApi, findText, reconnectApi, restartApp } from '../support/actions';
import { createEmailAddress } from '../support/api';
import { test } from '../support/fixtures';
import { createWeekContext } from './context';
import * as reportSteps from './report-steps';
import * as routineSteps from './routine-steps';
import * as setUpSteps from './set-up-steps';

/** The trial that starts on this date ends on `THURSDAY`. */
const REGISTRATION_DATE = '2027-02-18';
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [1, 2, 3, 4, 5].map((day) => `2027-03-0${day}`);

for (const language of ['en', 'af']) {
  test(`a new school runs a week in language=${language}`, async ({ openApp }) => {
    test.slow();
    const week = await createWeekContext(openApp, language);
    const { pages, advanceTime, capturePage } = week;
    let qrToken;

    await test.step('the principal sets the school up', async () => {
      const email = createEmailAddress();
      await advanceTime(REGISTRATION_DATE, '14:00');
      await setUpSteps.registerSchool(week, email);
      await setUpSteps.importChildren(week, language);
      await setUpSteps.inviteTeacher(week);
      await setUpSteps.enableBabyReports(week);
      await setUpSteps.startKiosk(week, email);
    });

    await test.step('Monday: register, a corrected absence and a pickup', async () => {
      [qrToken] = await Promise.all([routineSteps.readPickupToken(week), advanceTime(MONDAY, '07:30')]);
      await routineSteps.clockTeacher(week, 'in');
      await routineSteps.takeRegister(week);
      await capturePage(pages.teacher, '1-register');
      await advanceTime(MONDAY, '09:01');
      await routineSteps.expectTodayStatus(week, 'Zoë', 'attendance.today.automatic.title');
      await capturePage(pages.parent, '1-absent');
      await routineSteps.markBabyLate(week);
      await capturePage(pages.principal, '1-breach');
      await advanceTime(MONDAY, '15:30');
      await routineSteps.expectTodayStatus(week, 'Zoë', 'attendance.isAtSchool');
      await routineSteps.collectChild(week, qrToken);
      await advanceTime(MONDAY, '16:00');
      await routineSteps.clockTeacher(week, 'out');
      await routineSteps.expectTodayStatus(week, 'Carli', 'pickups.wasCollected');
      await capturePage(pages.parent, '1-collected');
    });

    await test.step('Tuesday: the teacher has no signal, and forgets to clock out', async () => {
      await disconnectApi(pages.teacher);
      await advanceTime(TUESDAY, '07:30');
      await routineSteps.clockTeacher(week, 'in');
      await routineSteps.takeRegister(week);
      await advanceTime(TUESDAY, '10:30');
      await reportSteps.recordObservation(week);
      await reportSteps.recordNappy(week);
      await capturePage(pages.teacher, '2-baby-offline');
      await reportSteps.draftIncident(week);
      await restartApp(pages.teacher);
      await findText(pages.teacher, 'Carli Botha').waitFor();
      await capturePage(pages.teacher, '2-home-offline');
      await reconnectApi(pages.teacher);
      await advanceTime(TUESDAY, '15:00');
      await reportSteps.submitIncident(week);
      await reportSteps.submitBabyReport(week);
      await advanceTime(TUESDAY, '15:30');
      await reportSteps.approveReport(week, 'Carli Botha');
      await reportSteps.approveReport(week, 'Zoë Botha');
      await advanceTime(TUESDAY, '16:00');
      await routineSteps.expectTodayStatus(week, 'Carli', 'attendance.isAtSchool');
      await routineSteps.expectTodayStatus(week, 'Zoë', 'babyReports.reportOfToday');
      await reportSteps.acknowledgeIncident(week);
    });

    await test.step('Wednesday: a reported absence, an assessment and leave', async () => {
      await advanceTime(WEDNESDAY, '07:30');
      await routineSteps.reportAbsence(week);
      await routineSteps.takeRegister(week);
      await reportSteps.assessChild(week, language);
      await routineSteps.requestLeave(week);
      await advanceTime(WEDNESDAY, '12:00');
      await reportSteps.returnAssessment(week);
      await routineSteps.approveLeave(week);
      await advanceTime(WEDNESDAY, '13:00');
      await reportSteps.resubmitAssessment(week);
      await advanceTime(WEDNESDAY, '14:00');
      await reportSteps.approveReport(week, 'Carli Botha');
      await advanceTime(WEDNESDAY, '19:00');
      await reportSteps.shareAssessment(week);
    });

    await test.step('Thursday: the trial ends', async () => {
      await advanceTime(THURSDAY, '07:30');
      await routineSteps.expectStandardPlan(week);
      await capturePage(pages.teacher, '4-register');
      await capturePage(pages.kiosk, '4-kiosk');
      await routineSteps.collectChild(week, qrToken);
      await routineSteps.upgradePlan(week);
    });

    await test.step('Friday: Professional again, and payroll', async () => {
      await advanceTime(FRIDAY, '07:30');
      await routineSteps.clockTeacher(week, 'in');
      await routineSteps.takeRegister(week);
      await advanceTime(FRIDAY, '13:30');
      await routineSteps.clockTeacher(week, 'out');
      expect(await routineSteps.exportPayroll(week)).toContain('Pieter Marais,14.5,2,1');
    });

    await test.step('every notification opens its record', async () => {
      for (const role of ['principal', 'teacher', 'parent']) await routineSteps.openEveryNotification(week, role);
    });
  });
}
