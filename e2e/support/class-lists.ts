import { randomUUID } from 'node:crypto';

import { tapButton } from './actions';
import { createChild, createClass, createRatedAssessment, createUser, registerPrincipal } from './api';
import { setSchoolTime } from './attendance';

const ROLLOVER_DATE = '2027-12-07';

/** Taps the button named `buttonName`, and answers the file picker with `file`. */
async function pickFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

export function pickClassList(page, buttonName, lines, encoding = 'utf8') {
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  return pickFile(page, buttonName, { name: 'Aloe 2027.csv', mimeType: 'text/csv', buffer });
}

/** The workbook has Naledi Dube on the sheet Meerkats, and René Fourie on the sheet Owls. */
export function pickWorkbook(page, buttonName) {
  return pickFile(page, buttonName, 'e2e/support/class-lists.xlsx');
}

/** A school in December 2027. Ben and Mia are in Meerkats, and Mia is too young for Owls. Carli is in Grade R. */
export async function createYearEndSchool() {
  await setSchoolTime('07:30', ROLLOVER_DATE);
  const principal = await registerPrincipal();
  const classId = await createClass(principal, { name: 'Meerkats', ageBand: '3-4y' });
  await createClass(principal, { name: 'Owls', ageBand: '4-5y' });
  await createChild(principal, await createClass(principal));
  await createChild(principal, classId, { firstName: 'Mia', lastName: 'van der Merwe', dateOfBirth: '2024-03-20' });
  const childId = await createChild(principal, classId, {
    firstName: 'Ben',
    lastName: 'Naidoo',
    dateOfBirth: '2023-05-02',
  });
  const teacher = await createUser(principal, { classId });
  await createRatedAssessment({ teacher, childId });
  const mark = {
    clientId: randomUUID(),
    childId,
    date: ROLLOVER_DATE,
    status: 'present',
    markedAt: `${ROLLOVER_DATE}T05:30:00Z`,
  };
  await teacher.post('/attendance/marks', { marks: [mark] });
  return { principal, teacher, classId };
}
