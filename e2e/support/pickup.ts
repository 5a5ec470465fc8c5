import { createMorningSchool } from './attendance';

export const ID_NUMBER = '2203155123084';

/** A morning school whose parent has added Nomsa Zulu as a pickup person. */
export async function createPickupSchool(firstNames = []) {
  const school = await createMorningSchool(firstNames);
  const person = await school.parent.post(`/children/${school.childId}/pickup-people`, {
    name: 'Nomsa Zulu',
    relation: 'grandparent',
    phone: '082 123 4567',
    idNumber: ID_NUMBER,
  });
  return { ...school, person };
}

/** The browser's stand-in for the camera is a text field. */
export async function scanCode(page, qrToken) {
  const input = page.getByRole('textbox', { name: /Type the code|Tik die kode in/ });
  await input.fill(qrToken);
  await input.press('Enter');
}

export function denyCamera(page) {
  return page.addInitScript(() => localStorage.setItem('cameraPermission', 'denied'));
}
