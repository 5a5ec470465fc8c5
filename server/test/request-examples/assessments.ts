import { randomUUID } from 'node:crypto';

import {
  createApprovedAssessment,
  createRatedAssessment,
  createSubmittedAssessment,
  FIRST_SKILL_ID,
  MATHEMATICS_TEMPLATE_ID,
} from '../support/assessments.ts';

let usedTermCount = 0;

/** A child has one assessment per template and term, so each example takes a term of its own. */
function takeUnusedTerm() {
  usedTermCount += 1;
  return { year: 2028 + Math.floor(usedTermCount / 4), term: (usedTermCount % 4) + 1 };
}

function defineExample(createAssessment, createBody = () => undefined) {
  return async (school) => ({
    params: { reportId: await createAssessment(school, takeUnusedTerm()), pageNumber: 1 },
    body: createBody(),
  });
}

export default {
  listSkills: () => ({}),
  listTemplates: () => ({}),
  getTemplate: () => ({ params: { templateId: MATHEMATICS_TEMPLATE_ID } }),
  getTermProgress: () => ({}),
  getClassAssessments: ({ classId }) => ({ params: { classId } }),
  getApprovalQueue: () => ({}),
  listAssessments: () => ({}),
  startAssessment: ({ childId }) => ({ body: { childId, templateId: MATHEMATICS_TEMPLATE_ID, ...takeUnusedTerm() } }),
  getAssessment: defineExample(createApprovedAssessment),
  saveComments: defineExample(createRatedAssessment, () => ({ commentEn: 'Counts with confidence.' })),
  saveRatings: defineExample(createRatedAssessment, () => ({
    clientId: randomUUID(),
    ratings: [{ skillId: FIRST_SKILL_ID, rating: 'emerging' }],
  })),
  discardAssessment: defineExample(createRatedAssessment),
  submitAssessment: defineExample(createRatedAssessment),
  approveAssessment: defineExample(createSubmittedAssessment),
  returnAssessment: defineExample(createSubmittedAssessment, () => ({ reason: 'Add a comment.' })),
  reviseAssessment: defineExample(createApprovedAssessment),
  getAssessmentDocument: defineExample(createApprovedAssessment),
  getAssessmentPdf: defineExample(createApprovedAssessment),
  getAssessmentPage: defineExample(createApprovedAssessment),
};
