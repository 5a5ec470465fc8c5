import { expect, it } from 'vitest';

import { formatError, listItems } from '../../support/api-client.ts';
import { buildClass, createClass, createTestSchool } from '../../support/school.ts';

it('lists the own class first, then the others by age', async () => {
  const { principal, teacher } = await createTestSchool();
  await createClass(principal, { name: 'Ants', ageBand: '3-4y' });
  await createClass(principal, { name: 'Ladybirds', ageBand: '0-18m' });

  const classes = await listItems(teacher, '/classes');

  expect(classes.map((schoolClass) => schoolClass.name)).toEqual(['Sunbirds', 'Ladybirds', 'Ants']);
});

it('summarises the children and staff of a class', async () => {
  const { principal } = await createTestSchool();

  expect(await listItems(principal, '/classes')).toMatchObject([{ childCount: 1, staffNames: ['Pieter Marais'] }]);
});

it('refuses a name that is in use in the same year', async () => {
  const { principal } = await createTestSchool();

  expect(formatError(await principal.post('/classes', buildClass({ name: 'sunbirds' })))).toBe('409 CLASS_NAME_IN_USE');
});

it('refuses to remove a class with children', async () => {
  const { principal, classId } = await createTestSchool();

  expect(formatError(await principal.delete(`/classes/${classId}`))).toBe('409 CLASS_NOT_EMPTY');
});

it('keeps the name of a removed class on its archived children', async () => {
  const { principal, classId, childId } = await createTestSchool();
  await principal.patch(`/children/${childId}`, { status: 'archived' });

  await principal.delete(`/classes/${classId}`);

  expect(await listItems(principal, '/classes')).toEqual([]);
  expect(await listItems(principal, '/children?status=archived')).toMatchObject([{ className: 'Sunbirds' }]);
});
