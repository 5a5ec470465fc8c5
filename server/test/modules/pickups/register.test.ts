import { beforeEach, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { getRegisterItem, markChild, TODAY } from '../../support/attendance.ts';
import { collectChild } from '../../support/pickup.ts';
import { createTestSchool } from '../../support/school.ts';
import { setSchoolTime } from '../../support/staff.ts';

let school;
let pickup;

beforeEach(async () => {
  school = await createTestSchool();
  await markChild(school);
  setSchoolTime('11:00');
  pickup = await collectChild(school);
  setSchoolTime('12:00');
});

async function countPresentChildren() {
  const [ratio] = await listItems(school.principal, '/ratios');
  return ratio.childCount;
}

it('shows the pickup on the register beside the mark', async () => {
  expect(await getRegisterItem(school)).toMatchObject({
    status: 'present',
    pickup: { personName: 'Nomsa Zulu', occurredAt: pickup.occurredAt },
  });
});

it('shows the pickup on the parent’s Home', async () => {
  const { children } = await readBody(school.parent.get('/home/family'));

  expect(children[0].attendance.pickup).toEqual({ personName: 'Nomsa Zulu', occurredAt: pickup.occurredAt });
});

it('leaves a collected child out of the present children', async () => {
  expect(await countPresentChildren()).toBe(0);
});

it('counts the child again once the pickup is voided', async () => {
  await readBody(school.teacher.post(`/pickups/${pickup.id}/void`));

  expect(await countPresentChildren()).toBe(1);
});

it('clears the pickup when the child is marked present again', async () => {
  await markChild(school);

  expect((await getRegisterItem(school)).pickup).toBeNull();
});

it('keeps the pickup when a mark from before it arrives late', async () => {
  await markChild(school, { markedAt: `${TODAY}T09:00:00+02:00` });

  expect((await getRegisterItem(school)).pickup).toMatchObject({ personName: 'Nomsa Zulu' });
});

it('shows a second pickup of a child who came back', async () => {
  await markChild(school);
  setSchoolTime('16:00');

  await collectChild(school, { name: 'Sipho Dube' });

  expect((await getRegisterItem(school)).pickup.personName).toBe('Sipho Dube');
});
