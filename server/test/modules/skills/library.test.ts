import { expect, it } from 'vitest';

import { readSkillLibrary } from '../../../src/modules/skills/library.ts';
import { prepareDatabase } from '../../../src/startup.ts';
import { listItems } from '../../support/api-client.ts';
import { registerPrincipal } from '../../support/school.ts';
import { dependencies } from '../../support/server.ts';

it('offers the 98 Grade R skills as three templates, named in the language of the user', async () => {
  const principal = await registerPrincipal({ language: 'af' });

  const templates = await listItems(principal, '/templates');

  expect(templates.filter((template) => template.ageBand === 'grade_r')).toMatchObject([
    { name: 'Graad R Huistaal', skillCount: 34 },
    { name: 'Graad R Wiskunde', skillCount: 34 },
    { name: 'Graad R Lewensvaardighede', skillCount: 30 },
  ]);
});

it.each(['id', 'textEn', 'textAf'])('has no duplicate %s', (field) => {
  const values = readSkillLibrary().map((skill) => skill[field]);

  expect(new Set(values).size).toBe(values.length);
});

it('has no text over 110 characters', () => {
  expect(readSkillLibrary().filter((skill) => Math.max(skill.textEn.length, skill.textAf.length) > 110)).toEqual([]);
});

it('is unchanged when two instances start together', async () => {
  const principal = await registerPrincipal();
  const skills = await listItems(principal, '/skills');

  await Promise.all([prepareDatabase(dependencies), prepareDatabase(dependencies)]);

  expect(await listItems(principal, '/skills')).toEqual(skills);
});
