import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { formatError, readBody } from '../../support/api-client.ts';
import {
  createApprovedAssessment,
  createFullAssessment,
  createRatedAssessment,
  FIRST_SKILL_ID,
  listAssessedSkills,
} from '../../support/assessments.ts';
import { readPdfPages, readPdfText, uploadLogo } from '../../support/files.ts';
import { createTemplate } from '../../support/learning.ts';
import { createTestSchool } from '../../support/school.ts';

describe('language', () => {
  it('follows the setting of the parent, whatever the school enforces', async () => {
    const school = await createTestSchool();
    await school.principal.patch('/school', { languagePolicy: 'en' });
    const assessmentId = await createApprovedAssessment(school);

    await school.parent.patch('/me', { language: 'af' });

    expect(await readPdfText(school.parent, `/assessments/${assessmentId}/pdf`)).toContain(
      'Tel terug van tien tot een',
    );
  });

  it.each([
    ['per_child', 'af', 'af'],
    ['af', 'en', 'af'],
    ['en', 'af', 'en'],
  ])(
    'for staff, with languagePolicy=%s and child language=%s, is %s',
    async (languagePolicy, language, expectedLanguage) => {
      const school = await createTestSchool();
      await school.principal.patch('/school', { languagePolicy });
      await school.principal.patch(`/children/${school.childId}`, { language });

      const response = await school.principal.get(`/assessments/${await createRatedAssessment(school)}/document`);

      expect(response.body.language).toBe(expectedLanguage);
    },
  );

  it('names the language of a comment that has no translation', async () => {
    const school = await createTestSchool();
    const assessmentId = await createRatedAssessment(school);
    await school.teacher.patch(`/assessments/${assessmentId}`, { commentEn: 'Well done.' });

    const text = await readPdfText(school.teacher, `/assessments/${assessmentId}/pdf?language=af`);

    expect(text).toContain('Onderwyser se opmerking (in Engels) Well done.');
  });
});

describe('content', () => {
  it('prints an unrated skill as not observed', async () => {
    const school = await createTestSchool();

    const text = await readPdfText(school.teacher, `/assessments/${await createRatedAssessment(school)}/pdf`);

    expect(text).toContain('Counts backwards from ten to one Not observed');
  });

  it('shows an edit in the next preview', async () => {
    const school = await createTestSchool();
    const assessmentId = await createRatedAssessment(school);
    await school.teacher.get(`/assessments/${assessmentId}/pdf`);

    await school.teacher.patch(`/assessments/${assessmentId}`, { commentEn: 'A later thought.' });

    expect(await readPdfText(school.teacher, `/assessments/${assessmentId}/pdf`)).toContain('A later thought.');
  });

  it('stays byte-identical after approval when the logo and names change', async () => {
    const school = await createTestSchool();
    await uploadLogo(school.principal);
    const path = `/assessments/${await createApprovedAssessment(school)}/pdf`;
    const approvedPdf = await readBody(school.parent.get(path));

    await school.principal.delete('/school/logo');
    await school.principal.patch('/school', { name: 'Baobab' });
    await school.principal.patch(`/children/${school.childId}`, { firstName: 'Karli' });

    expect(approvedPdf.equals(await readBody(school.parent.get(path)))).toBe(true);
  });

  it('stays byte-identical after approval when its template changes', async () => {
    const school = await createTestSchool();
    const { id: templateId } = await createTemplate(school);
    const path = `/assessments/${await createApprovedAssessment(school, { templateId })}/pdf`;
    const approvedPdf = await readBody(school.parent.get(path));

    await readBody(school.teacher.patch(`/templates/${templateId}`, { name: 'Counting', skillIds: [FIRST_SKILL_ID] }));

    expect(approvedPdf.equals(await readBody(school.parent.get(path)))).toBe(true);
  });

  it('embeds the school’s logo', async () => {
    const school = await createTestSchool();
    await uploadLogo(school.principal);

    const pdf = await readBody(school.parent.get(`/assessments/${await createApprovedAssessment(school)}/pdf`));

    expect(pdf.includes('/Subtype /Image')).toBe(true);
  });

  it('has no image for a page past the last', async () => {
    const school = await createTestSchool();

    expect(formatError(await school.teacher.get(`/assessments/${await createRatedAssessment(school)}/pages/9`))).toBe(
      '404 NOT_FOUND',
    );
  });
});

describe.each([
  ['one paragraph', ' '],
  ['a line per sentence', '\n'],
])('98 skills and a 3,000-character comment in %s', (_description, separator) => {
  const REPEAT_COUNT = 125;

  async function createLongAssessment() {
    const school = await createTestSchool();
    const assessmentId = await createFullAssessment(school);
    const commentEn = `sê môre ŉ <5 & >2 ṱ 😀.${separator}`.repeat(REPEAT_COUNT);
    await readBody(school.teacher.patch(`/assessments/${assessmentId}`, { commentEn }));
    return { teacher: school.teacher, assessmentId };
  }

  it('has every letter of the comment in its text', async () => {
    const { teacher, assessmentId } = await createLongAssessment();

    const pages = await readPdfPages(teacher, `/assessments/${assessmentId}/pdf`);

    const bodyText = pages.map((page) => page.split('Preview, not yet approved')[0]).join('');
    expect(bodyText.match(/sê môre ’n <5 & >2 ṱ/g)).toHaveLength(REPEAT_COUNT);
  });

  it('has each skill whole on one page', async () => {
    const { teacher, assessmentId } = await createLongAssessment();

    const pages = await readPdfPages(teacher, `/assessments/${assessmentId}/pdf`);

    const skills = await listAssessedSkills(teacher, assessmentId);
    expect(skills.filter((skill) => !pages.some((page) => page.includes(skill.text)))).toEqual([]);
  });

  it('leaves the strip above each footer blank', async () => {
    const { teacher, assessmentId } = await createLongAssessment();

    const { pageUrls } = await readBody(teacher.get(`/assessments/${assessmentId}/document`));

    expect(pageUrls.length).toBeGreaterThan(4);
    for (const pageUrl of pageUrls) {
      const strip = sharp(await readBody(teacher.get(pageUrl))).extract({
        left: 0,
        top: 1572,
        width: 1190,
        height: 26,
      });
      expect((await strip.greyscale().raw().toBuffer()).every((luminance) => luminance > 245)).toBe(true);
    }
  });
});
