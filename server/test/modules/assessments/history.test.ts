import { describe, expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import {
  createApprovedAssessment,
  createRatedAssessment,
  FIRST_SKILL_ID,
  saveRatings,
  startAssessment,
} from '../../support/assessments.ts';
import { createObservation, createRedFlag, createTemplate } from '../../support/learning.ts';
import { createChild, createTestSchool } from '../../support/school.ts';

async function rateFirstSkill(school, rating, overrides) {
  const assessmentId = await startAssessment(school, overrides);
  await readBody(saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating }]));
}

describe('previous ratings', () => {
  async function getPreviousRatings(school) {
    return (await readBody(school.teacher.get(`/assessments/${await startAssessment(school)}`))).previousRatings;
  }

  it('come from the most recent earlier term, whatever its year or template', async () => {
    const school = await createTestSchool();
    await rateFirstSkill(school, 'emerging', { year: 2026, term: 4, templateId: (await createTemplate(school)).id });
    await rateFirstSkill(school, 'not_yet', { year: 2026, term: 3 });
    await rateFirstSkill(school, 'achieved', { year: 2027, term: 2 });

    expect(await getPreviousRatings(school)).toEqual([{ skillId: FIRST_SKILL_ID, rating: 'emerging' }]);
  });

  it('leave out other children', async () => {
    const school = await createTestSchool();
    await rateFirstSkill(school, 'achieved', {
      year: 2026,
      childId: await createChild(school.teacher, school.classId),
    });

    expect(await getPreviousRatings(school)).toEqual([]);
  });
});

it('shows a parent no earlier ratings, red flags or observations', async () => {
  const school = await createTestSchool();
  await rateFirstSkill(school, 'not_yet', { year: 2026 });
  await createRedFlag(school, { skillId: FIRST_SKILL_ID });
  await createObservation(school);

  const assessment = await readBody(school.parent.get(`/assessments/${await createApprovedAssessment(school)}`));

  expect(assessment).toMatchObject({ previousRatings: [], redFlags: [], observations: [] });
});

describe('a child’s progress', () => {
  const listProgress = ({ teacher, childId }) => listItems(teacher, `/children/${childId}/progress`);

  it('counts the rated areas of each term, newest term first', async () => {
    const school = await createTestSchool();
    await rateFirstSkill(school, 'achieved', { year: 2027, term: 1 });
    await rateFirstSkill(school, 'emerging', { year: 2026, term: 4 });

    expect(await listProgress(school)).toMatchObject([
      { year: 2027, term: 1, areas: [{ area: 'numbers', skillCount: 13, achievedCount: 1, emergingCount: 0 }] },
      { year: 2026, term: 4, areas: [{ area: 'numbers', skillCount: 13, achievedCount: 0, emergingCount: 1 }] },
    ]);
  });

  it('counts a skill of two templates once, with its rating', async () => {
    const school = await createTestSchool();
    await createRatedAssessment(school);
    await startAssessment(school, { templateId: (await createTemplate(school)).id });

    expect(await listProgress(school)).toMatchObject([{ areas: [{ skillCount: 13, achievedCount: 1 }] }]);
  });

  it('uses the latest version', async () => {
    const school = await createTestSchool();
    await readBody(school.teacher.post(`/assessments/${await createApprovedAssessment(school)}/revise`));
    await rateFirstSkill(school, 'emerging', {});

    expect(await listProgress(school)).toMatchObject([{ areas: [{ achievedCount: 0, emergingCount: 1 }] }]);
  });
});
