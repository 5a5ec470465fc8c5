import { createSkillLibrary, EMPTY_SKILL_FILTER, groupByArea } from '@/screens/templates/skill-library';
import { moveAreaUp, moveSkill } from '@/screens/templates/skill-order';

const library = createSkillLibrary(
  {
    areas: [
      { area: 'art', nameEn: 'Art', nameAf: 'Kuns' },
      { area: 'social', nameEn: 'Social', nameAf: 'Sosiaal' },
    ],
    items: [
      ['a', 'elda', '3-4y', 'art', 'Draws a sun', 'Teken ’n son'],
      ['b', 'custom', 'grade_r', 'social', 'Says thank you', 'Sê dankie'],
      ['c', 'grade_r', 'life_skills', 'art', 'Draws the rain', 'Teken die reën'],
    ].map(([id, framework, bracketOrSubject, area, textEn, textAf]) => ({
      id,
      framework,
      bracketOrSubject,
      area,
      textEn,
      textAf,
    })),
  },
  'en',
);
const sections = groupByArea(library.getSkills(['a', 'b', 'c']));

it.each([
  [{ searchText: 'DRAWS' }, ['a', 'c']],
  [{ searchText: 'reen' }, ['c']],
  [{ bracket: 'grade_r' }, ['b', 'c']],
  [{ bracket: 'grade_r', areaName: 'Art' }, ['c']],
])('filters by %j', (filter, expectedIds) => {
  expect(library.findSkills({ ...EMPTY_SKILL_FILTER, ...filter }).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['c', -1, ['c', 'a', 'b']],
  ['a', 1, ['c', 'a', 'b']],
  ['a', -1, ['a', 'c', 'b']],
  ['c', 1, ['a', 'c', 'b']],
])('moves skill %s by %i within its area', (skillId, offset, expectedIds) => {
  expect(moveSkill(sections, library.getSkills([skillId])[0], offset)).toEqual(expectedIds);
});

it('moves an area with its skills', () => {
  expect(moveAreaUp(sections, sections[1])).toEqual(['b', 'a', 'c']);
});
