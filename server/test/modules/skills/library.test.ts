import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { groupBy } from '../../../src/lib/group-by.ts';
import { SKILL_AREAS } from '../../../src/modules/skills/areas.ts';
import { SKILL_LIBRARY } from '../../../src/modules/skills/library.ts';
import { prepareDatabase } from '../../../src/startup.ts';
import { listItems, readBody } from '../../support/api-client.ts';
import { createTestSchool, registerPrincipal } from '../../support/school.ts';
import { dependencies, queryRows } from '../../support/server.ts';

it('offers the 98 Grade R skills as three templates, named in the language of the user', async () => {
  const principal = await registerPrincipal({ language: 'af' });

  const templates = await listItems(principal, '/templates');

  expect(templates.filter((template) => template.ageBand === 'grade_r')).toMatchObject([
    { name: 'Graad R Huistaal', skillCount: 34 },
    { name: 'Graad R Wiskunde', skillCount: 34 },
    { name: 'Graad R Lewensvaardighede', skillCount: 30 },
  ]);
});

it('serves 1,848 skills in three frameworks', async () => {
  const skills = await listItems(await registerPrincipal(), '/skills');

  const counts = Array.from(
    groupBy(skills, (skill) => skill.framework),
    ([framework, group]) => [framework, group.length],
  );

  expect(Object.fromEntries(counts)).toEqual({ elda: 492, grade_r: 98, custom: 1258 });
});

it.each([
  ['0-18m', 90],
  ['18-36m', 96],
  ['3-4y', 102],
  ['4-5y', 102],
  ['5-6y', 102],
])('offers ELDA %s as a template of %i skills in six areas', async (ageBand, skillCount) => {
  const { teacher, childId } = await createTestSchool();
  const template = (await listItems(teacher, '/templates')).find((candidate) => candidate.ageBand === ageBand);

  const assessment = await readBody(teacher.post('/assessments', { childId, templateId: template.id, term: 1 }));

  expect([assessment.skillCount, assessment.areas.length]).toEqual([skillCount, 6]);
});

it('names exactly the areas that its skills use', () => {
  expect(new Set(SKILL_LIBRARY.map(({ area }) => area))).toEqual(new Set(SKILL_AREAS.map(({ area }) => area)));
});

it.each([
  ['textEn', /\b(he|she|him|his|hers?|himself|herself)\b/i],
  ['textAf', /\b(hy|sy|hom|haar|homself|haarself)\b/i],
])('has no gendered pronoun in %s', (field, pattern) => {
  expect(SKILL_LIBRARY.filter((skill) => pattern.test(skill[field]))).toEqual([]);
});

it('is under 100 KB with gzip', async () => {
  const response = await (await registerPrincipal()).get('/skills').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(gzipSync(response.text).length).toBeLessThan(100_000);
});

it('answers 304 to its own ETag', async () => {
  const principal = await registerPrincipal();
  const { etag } = (await principal.get('/skills')).headers;

  expect((await principal.get('/skills').set('If-None-Match', etag)).status).toBe(304);
});

it.each(['id', 'textEn', 'textAf'])('has no duplicate %s, ignoring case and punctuation', (field) => {
  const values = SKILL_LIBRARY.map((skill) => skill[field].toLowerCase().replace(/\p{Punctuation}/gu, ''));

  expect(new Set(values).size).toBe(values.length);
});

it('has no text over 110 characters', () => {
  expect(SKILL_LIBRARY.filter((skill) => Math.max(skill.textEn.length, skill.textAf.length) > 110)).toEqual([]);
});

it('is unchanged when two instances start together', async () => {
  const skills = await queryRows('select * from skills order by id');

  await Promise.all([prepareDatabase(dependencies), prepareDatabase(dependencies)]);

  expect(await queryRows('select * from skills order by id')).toEqual(skills);
});
