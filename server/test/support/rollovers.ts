import { listItems, readBody } from './api-client.ts';
import { createChild, createClass, createParent, createUser, registerPrincipal } from './school.ts';
import { clock } from './server.ts';

/** A Tuesday that is a school day. */
export const ROLLOVER_DATE = '2027-12-07';

/** At 08:00 on `ROLLOVER_DATE`: Carli in Owls (5–6 years) with `teacher`, and a graduate in Sunbirds (Grade R). */
export async function createDecemberSchool() {
  clock.setTime(`${ROLLOVER_DATE}T08:00:00+02:00`);
  const principal = await registerPrincipal();
  await readBody(principal.patch('/school', { plan: 'professional' }));
  const classId = await createClass(principal, { name: 'Owls', ageBand: '5-6y' });
  const gradeRClassId = await createClass(principal, { name: 'Sunbirds' });
  const enrolmentDate = '2027-01-13';
  const childId = await createChild(principal, classId, { enrolmentDate });
  const graduateId = await createChild(principal, gradeRClassId, { firstName: 'Siya', enrolmentDate });
  const [teacher, parent] = await Promise.all([
    createUser(principal, { classId }),
    createParent(principal, [childId, graduateId]),
  ]);
  return { principal, teacher, parent, classId, gradeRClassId, childId, graduateId };
}

export function requestRollover({ principal }, overrides?) {
  return principal.post('/rollovers', { fromYear: 2027, overrides });
}

export function runRollover(school, overrides?) {
  return readBody(requestRollover(school, overrides));
}

export async function getRolloverPlan({ principal }) {
  return (await readBody(principal.get('/rollovers/preview'))).plan;
}

export async function findOwnClass(teacher) {
  return (await listItems(teacher, '/classes')).find((schoolClass) => schoolClass.isOwnClass);
}
