import { createRatedAssessment, FIRST_SKILL_ID, MATHEMATICS_TEMPLATE_ID } from '../support/assessments.ts';
import {
  buildObservation,
  buildRedFlag,
  buildTemplate,
  createObservation,
  createRedFlag,
  createSpokenObservation,
  createTemplate,
  createWavFile,
} from '../support/learning.ts';

function defineExample(parameterName, createRecord, body?) {
  return async (school) => ({ params: { [parameterName]: (await createRecord(school)).id }, body });
}

export default {
  createTemplate: () => ({ body: buildTemplate() }),
  updateTemplate: defineExample('templateId', createTemplate, { skillIds: [FIRST_SKILL_ID] }),
  deleteTemplate: defineExample('templateId', createTemplate),
  getClassRatings: ({ classId }) => ({ params: { classId }, query: { templateId: MATHEMATICS_TEMPLATE_ID } }),
  startClassAssessments: async (school) => ({
    params: { classId: school.classId },
    body: { templateId: (await createTemplate(school)).id, term: 4 },
  }),
  getChildProgress: ({ childId }) => ({ params: { childId } }),
  getAiServices: () => ({}),
  getWritingLanguages: ({ childId }) => ({ params: { childId } }),
  generateComment: async (school) => ({
    params: { reportId: await createRatedAssessment(school, { term: 3 }) },
    body: {},
  }),
  generateSuggestion: ({ childId }) => ({ body: { childId, skillId: FIRST_SKILL_ID } }),
  transcribeRecording: ({ childId }) => ({ body: { childId }, file: createWavFile() }),
  transcribeObservation: defineExample('observationId', createSpokenObservation),
  listObservations: ({ childId }) => ({ query: { childId } }),
  createObservation: ({ childId }) => ({ body: buildObservation(childId) }),
  updateObservation: defineExample('observationId', createObservation, { text: 'Built a bridge.' }),
  deleteObservation: defineExample('observationId', createSpokenObservation),
  listRedFlags: async (school) => {
    await createRedFlag(school);
    return {};
  },
  createRedFlag: ({ childId }) => ({ body: buildRedFlag(childId) }),
  getRedFlag: defineExample('redFlagId', createRedFlag),
  updateRedFlag: defineExample('redFlagId', createRedFlag, { status: 'resolved' }),
  deleteRedFlag: defineExample('redFlagId', createRedFlag),
};
