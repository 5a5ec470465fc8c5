import { randomUUID } from 'node:crypto';

import {
  createApprovedIncident,
  createFilledIncident,
  createSignedIncident,
  createSubmittedIncident,
  uploadSignature,
} from '../support/incidents.ts';

function defineExample(createIncident, body?) {
  return async (school) => ({ params: { reportId: await createIncident(school), pageNumber: 1 }, body });
}

export default {
  getIncidentForm: () => ({}),
  listIncidents: () => ({}),
  getMonthlyIncidentSummary: () => ({ params: { month: '2027-02' } }),
  getMonthlyIncidentSummaryPdf: () => ({ params: { month: '2027-02' } }),
  createIncident: ({ childId }) => ({ body: { clientId: randomUUID(), childId } }),
  getIncident: defineExample(createApprovedIncident),
  getFormattedIncident: defineExample(createApprovedIncident),
  updateIncident: defineExample(createFilledIncident, { sections: { description: { account: 'Slipped.' } } }),
  signIncident: async (school) => ({
    params: { reportId: await createFilledIncident(school), signer: 'teacher' },
    body: { mediaId: await uploadSignature(school.teacher, school.childId) },
    caller: school.teacher,
  }),
  acknowledgeIncident: async (school) => ({
    params: { reportId: await createApprovedIncident(school) },
    body: { mediaId: await uploadSignature(school.parent, school.childId) },
    caller: school.parent,
  }),
  discardIncident: defineExample(createFilledIncident),
  submitIncident: defineExample(createSignedIncident),
  approveIncident: defineExample(createSubmittedIncident),
  returnIncident: defineExample(createSubmittedIncident, { reason: 'Add the activity.' }),
  reviseIncident: defineExample(createApprovedIncident),
  getIncidentDocument: defineExample(createApprovedIncident),
  getIncidentPdf: defineExample(createApprovedIncident),
  getIncidentPage: defineExample(createApprovedIncident),
};
