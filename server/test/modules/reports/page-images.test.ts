import { expect, it, vi } from 'vitest';

import { readBody } from '../../support/api-client.ts';
import { createApprovedAssessment, createFullAssessment } from '../../support/assessments.ts';
import { createTestSchool } from '../../support/school.ts';
import { dependencies } from '../../support/server.ts';

function spyOnRenderer() {
  return vi.spyOn(dependencies.pdfRenderer, 'renderPageImage');
}

function listRenderedPageNumbers(renderSpy) {
  return renderSpy.mock.calls.map(([{ pageNumber }]) => pageNumber);
}

it('prefetches the first page when the document is requested', async () => {
  const school = await createTestSchool();
  const assessmentId = await createApprovedAssessment(school);
  const renderSpy = spyOnRenderer();

  await readBody(school.parent.get(`/assessments/${assessmentId}/document`));

  await expect.poll(() => listRenderedPageNumbers(renderSpy)).toEqual([1]);
});

it('prefetches the page after the requested one', async () => {
  const school = await createTestSchool();
  const assessmentId = await createFullAssessment(school);
  const renderSpy = spyOnRenderer();

  await readBody(school.teacher.get(`/assessments/${assessmentId}/pages/2`));

  await expect.poll(() => listRenderedPageNumbers(renderSpy)).toEqual([2, 3]);
});

it('renders a page once for a prefetch and concurrent requests', async () => {
  const school = await createTestSchool();
  const assessmentId = await createApprovedAssessment(school);
  const renderSpy = spyOnRenderer();

  const { pageUrls } = await readBody(school.parent.get(`/assessments/${assessmentId}/document`));
  await Promise.all([school.parent, school.principal].map((client) => readBody(client.get(pageUrls[0]))));

  expect(listRenderedPageNumbers(renderSpy)).toEqual([1]);
});

it('serves a page whose prefetch failed', async () => {
  const school = await createTestSchool();
  const assessmentId = await createApprovedAssessment(school);
  const renderSpy = spyOnRenderer().mockRejectedValueOnce(new Error('The worker thread exited'));
  const { pageUrls } = await readBody(school.parent.get(`/assessments/${assessmentId}/document`));
  await expect.poll(() => renderSpy).toHaveBeenCalled();

  const response = await school.parent.get(pageUrls[0]);

  expect(response.status).toBe(200);
});
