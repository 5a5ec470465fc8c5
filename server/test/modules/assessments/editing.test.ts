import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildBundledId } from '../../../src/modules/skills/data-files.ts';
import { formatError } from '../../support/api-client.ts';
import {
  createApprovedAssessment,
  createRatedAssessment,
  createSubmittedAssessment,
  FIRST_SKILL_ID,
  listAssessedSkills,
  MATHEMATICS_TEMPLATE_ID,
  saveRatings,
  SECOND_SKILL_ID,
  startAssessment,
} from '../../support/assessments.ts';
import { createChild, createTestSchool } from '../../support/school.ts';

describe('starting an assessment', () => {
  it('gives concurrent requests for one child, template and term the same assessment', async () => {
    const school = await createTestSchool();

    const [firstId, secondId] = await Promise.all([startAssessment(school), startAssessment(school)]);

    expect(firstId).toBe(secondId);
  });

  it('is refused for an archived child', async () => {
    const { principal, teacher, classId } = await createTestSchool();
    const childId = await createChild(principal, classId, { status: 'archived' });

    const response = await teacher.post('/assessments', { childId, templateId: MATHEMATICS_TEMPLATE_ID, term: 1 });

    expect(formatError(response)).toBe('409 CHILD_ARCHIVED');
  });
});

describe('ratings', () => {
  it('keeps concurrent ratings of different skills', async () => {
    const school = await createTestSchool();
    const assessmentId = await startAssessment(school);

    await Promise.all([
      saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'achieved' }]),
      saveRatings(school.principal, assessmentId, [{ skillId: SECOND_SKILL_ID, rating: 'emerging' }]),
    ]);

    const skills = await listAssessedSkills(school.teacher, assessmentId);
    expect(skills.slice(0, 3).map((skill) => skill.rating)).toEqual(['achieved', 'emerging', null]);
  });

  it('keeps the rating when only a note is sent', async () => {
    const school = await createTestSchool();
    const assessmentId = await createRatedAssessment(school);

    await saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, note: 'Up to twelve' }]);

    expect((await listAssessedSkills(school.teacher, assessmentId))[0]).toMatchObject({
      rating: 'achieved',
      note: 'Up to twelve',
    });
  });

  it('does not let a replayed clientId undo a later rating', async () => {
    const school = await createTestSchool();
    const assessmentId = await startAssessment(school);
    const clientId = randomUUID();
    await saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'not_yet' }], clientId);
    await saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'achieved' }]);

    await saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'not_yet' }], clientId);

    expect((await listAssessedSkills(school.teacher, assessmentId))[0].rating).toBe('achieved');
  });

  it('refuses a skill of another template', async () => {
    const school = await createTestSchool();
    const assessmentId = await startAssessment(school);

    const response = await saveRatings(school.teacher, assessmentId, [
      { skillId: buildBundledId(21001), rating: 'achieved' },
    ]);

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });

  it('refuses a rating after submission', async () => {
    const school = await createTestSchool();
    const assessmentId = await createSubmittedAssessment(school);

    const response = await saveRatings(school.teacher, assessmentId, [{ skillId: FIRST_SKILL_ID, rating: 'emerging' }]);

    expect(formatError(response)).toBe('409 REPORT_READ_ONLY');
  });
});

describe('submission', () => {
  async function submitEnglishCommentForAfrikaansParent(submission) {
    const school = await createTestSchool();
    await school.parent.patch('/me', { language: 'af' });
    const assessmentId = await createRatedAssessment(school);
    await school.teacher.patch(`/assessments/${assessmentId}`, { commentEn: 'Well done.' });
    return school.teacher.post(`/assessments/${assessmentId}/submit`, submission);
  }

  it('needs a rating', async () => {
    const school = await createTestSchool();
    const assessmentId = await startAssessment(school);

    expect(formatError(await school.teacher.post(`/assessments/${assessmentId}/submit`))).toBe('409 NO_RATINGS');
  });

  it('is refused when the language of a guardian has no comment', async () => {
    expect(formatError(await submitEnglishCommentForAfrikaansParent({}))).toBe('409 COMMENT_LANGUAGE_MISSING');
  });

  it('is accepted once the missing translation is confirmed', async () => {
    const response = await submitEnglishCommentForAfrikaansParent({ isMissingTranslationConfirmed: true });

    expect(response.body.status).toBe('submitted');
  });
});

describe('term progress', () => {
  it('expects three reports per Grade R child and counts only the requested term', async () => {
    const school = await createTestSchool();
    await createApprovedAssessment(school);
    await startAssessment(school, { childId: await createChild(school.teacher, school.classId) });
    await createSubmittedAssessment(school, { term: 2 });

    const { classes } = (await school.teacher.get('/assessment-progress?term=1')).body;

    expect(classes[0].reportCounts).toEqual({ expectedCount: 6, draftCount: 1, submittedCount: 0, approvedCount: 1 });
  });
});
