import { anonymous, createChild, createTestSchool, signInToDemoSchool } from './api';

/** A Tuesday that is a school day. */
export const SCHOOL_DATE = '2027-03-02';

export function setSchoolTime(time, date = SCHOOL_DATE) {
  return anonymous.put('/dev/clock', { now: `${date}T${time}:00+02:00` });
}

/** A test school at 07:30 on `SCHOOL_DATE`. Its class has Carli Botha and one more Botha for each of `firstNames`. */
export async function createMorningSchool(firstNames = []) {
  await setSchoolTime('07:30');
  const school = await createTestSchool();
  await Promise.all(firstNames.map((firstName) => createChild(school.principal, school.classId, { firstName })));
  return { ...school, registerPath: `/classes/${school.classId}/register` };
}

export function findMarkButton(page, status, firstName) {
  return page.getByRole('radio', { name: `${status}: ${firstName}` });
}

function getPreviousDate(date) {
  return new Date(Date.parse(date) - 1).toISOString().slice(0, 10);
}

/** Sets the clock to `time` on the latest date with a matching item on the demo teacher's register, and returns its path. */
async function setDemoTime(time, matchesItem) {
  const teacher = await signInToDemoSchool('teacher');
  const path = `/classes/${teacher.classId}/register`;
  let register = await teacher.get(path);
  while (!register.items.some(matchesItem))
    register = await teacher.get(`${path}?date=${getPreviousDate(register.date)}`);
  await setSchoolTime(time, register.date);
  return path;
}

/** Sets the clock to the morning of the demo school's latest register, and returns the path of the unfinished one. */
export function prepareDemoMorning() {
  return setDemoTime('08:42', (item) => item.source === 'staff');
}

/** Sets the clock to `time` on the date of the demo school's pickups, and returns the path of their register. */
export function prepareDemoAfternoon(time = '13:40') {
  return setDemoTime(time, (item) => item.pickup);
}
