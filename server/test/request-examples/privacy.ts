import { markChild } from '../support/attendance.ts';
import { eraseFamily, requestDeletion } from '../support/privacy.ts';
import { createChild, createParent, registerPrincipal } from '../support/school.ts';

/** A child who left today, and so is outside the plan's limit, with a parent and one attendance mark. */
async function addFormerFamily(school) {
  const childId = await createChild(school.principal, school.classId, { status: 'archived' });
  await markChild({ ...school, childId });
  return { ...school, childId, parent: await createParent(school.principal, [childId]) };
}

async function createOpenRequest(school) {
  const { parent, childId } = await addFormerFamily(school);
  return { parent, childId, requestId: await requestDeletion(parent) };
}

export default {
  exportPersonalData: ({ parent }) => ({ caller: parent }),
  exportSchool: () => ({}),
  exportRetainedRecords: async (school) => ({
    params: { requestId: await eraseFamily(await addFormerFamily(school)) },
  }),

  requestDeletion: async (school) => ({ caller: (await addFormerFamily(school)).parent }),
  getDeletionStatus: () => ({}),
  withdrawDeletionRequest: async (school) => ({ caller: (await createOpenRequest(school)).parent }),
  listDeletionRequests: async (school) => {
    await createOpenRequest(school);
    return {};
  },
  getDeletionRequest: async (school) => ({ params: { requestId: (await createOpenRequest(school)).requestId } }),
  completeDeletionRequest: async (school) => {
    const { requestId, childId } = await createOpenRequest(school);
    return { params: { requestId }, body: { childIds: [childId] } };
  },

  listAuditEntries: () => ({}),
  closeSchool: async () => ({ caller: await registerPrincipal(), body: { schoolName: 'Sunflower' } }),
  reopenSchool: () => ({}),
};
