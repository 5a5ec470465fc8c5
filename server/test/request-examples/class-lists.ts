import { buildChildCsv, buildCsv, CLASS_LIST } from '../support/class-lists.ts';
import { createClass } from '../support/school.ts';
import { queryRows } from '../support/server.ts';

export default {
  previewImport: () => ({ file: buildCsv(CLASS_LIST) }),
  // The school has this child, so the request also succeeds on a school at its plan limit.
  importClassList: () => ({ file: buildChildCsv({ Name: 'Carli', Surname: 'Botha', DOB: '2021-07-15' }) }),
  getClassListTemplate: () => ({}),
  exportClassList: () => ({}),
  listUnsentInvites: () => ({}),
  sendUnsentInvites: ({ parent }) => ({ body: { userIds: [parent.id] } }),

  listArchivedClasses: () => ({}),
  previewRollover: () => ({}),
  // Each call advances one empty class from the year 2000, and leaves the current classes alone.
  async runRollover({ principal }) {
    const rollovers = await queryRows('select from rollovers join users using (school_id) where users.id = $1', [
      principal.id,
    ]);
    if (rollovers.length === 0) await createClass(principal, { year: 2000 });
    return { body: { fromYear: 2000 + rollovers.length } };
  },
};
