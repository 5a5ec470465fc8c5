import { tapButton } from './actions';
import { createMorningSchool } from './attendance';

export const PRINCIPAL_PIN = '9081';
export const TEACHER_PIN = '0427';
export const WRONG_PIN = '5555';

/** A morning school whose staff have PINs. Its `kiosk` has a token, and can be passed to `openApp` like a user. */
export async function createKioskSchool() {
  const school = await createMorningSchool();
  const { principal, teacher } = school;
  await principal.put(`/staff/${principal.id}/pin`, { pin: PRINCIPAL_PIN });
  await principal.put(`/staff/${teacher.id}/pin`, { pin: TEACHER_PIN });
  return { ...school, kiosk: await principal.post('/kiosks', { name: 'Front door' }) };
}

export async function enterDigits(page, digits) {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}

export async function lockKiosk(page) {
  await tapButton(page, 'Pieter Marais');
  await enterDigits(page, WRONG_PIN.repeat(5));
}

export function addClockEvent({ principal }, user, date, time) {
  return principal.post(`/staff/${user.id}/clock-events`, { date, time, reason: 'Power cut' });
}
