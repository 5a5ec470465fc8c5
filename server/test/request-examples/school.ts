import { readBody } from '../support/api-client.ts';
import { createImage, uploadLogo } from '../support/files.ts';
import { buildChild, buildClass, createClass, createParent } from '../support/school.ts';

export default {
  getSchool: () => ({}),
  updateSchool: () => ({ body: { name: 'Sunflower Preschool' } }),
  removeLogo: () => ({}),
  getTermDates: () => ({ params: { year: 2027 } }),
  setTermDates: async ({ principal }) => ({
    params: { year: 2027 },
    body: await readBody(principal.get('/school/terms/2027')),
  }),
  uploadMedia: async () => ({ body: { purpose: 'logo' }, file: await createImage(1600, 1200).jpeg().toBuffer() }),
  getMedia: async ({ principal }) => ({ params: { mediaId: (await uploadLogo(principal)).id }, isSchoolWide: true }),

  listClasses: () => ({}),
  createClass: () => ({ body: buildClass() }),
  updateClass: ({ classId }) => ({ params: { classId }, body: { isBaby: false } }),
  archiveClass: async ({ principal }) => ({ params: { classId: await createClass(principal) } }),

  listChildren: () => ({}),
  // Archived, so that the request also succeeds on a school at its plan limit.
  createChild: ({ classId }) => ({ body: buildChild(classId, { status: 'archived' }) }),
  getChildRecord: ({ childId }) => ({ params: { childId } }),
  getChildSummary: ({ childId }) => ({ params: { childId } }),
  updateChild: ({ childId }) => ({ params: { childId }, body: { allergies: 'Peanuts' } }),
  listGuardians: ({ childId }) => ({ params: { childId } }),
  unlinkGuardian: async ({ principal, childId }) => ({
    params: { childId, userId: (await createParent(principal, [childId])).id },
  }),

  listStaff: () => ({}),
  updateStaffMember: ({ teacher, classId }) => ({ params: { userId: teacher.id }, body: { classId } }),

  getStaffHome: () => ({}),
  getFamilyHome: ({ parent }) => ({ caller: parent }),
  listNotifications: () => ({}),
  getUnreadCount: () => ({}),
  markNotificationsRead: () => ({ body: {} }),
};
