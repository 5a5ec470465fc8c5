import { beforeEach, describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  archiveChild,
  eraseFamily,
  eraseUser,
  requestDeletion,
  runJobsOn,
  sendCompletion,
} from '../../support/privacy.ts';
import {
  createChild,
  createParent,
  createTestSchool,
  createUser,
  listNotificationTypes,
  renewClient,
} from '../../support/school.ts';
import { clock, getEmails, queryRows } from '../../support/server.ts';

const DUE_DATE = '2027-04-01';

let school;

beforeEach(async () => {
  school = await createTestSchool();
});

async function hasChildRow() {
  return (await queryRows('select from children where id = $1', [school.childId])).length === 1;
}

async function listRequests(status = 'open') {
  return listItems(await renewClient(school.principal), `/deletion-requests?status=${status}`);
}

describe('asking', () => {
  it('lists the request for the principal, due in 30 days', async () => {
    const id = await requestDeletion(school.parent);

    expect(await listRequests()).toMatchObject([
      { id, requester: { name: 'Marli Botha' }, dueDate: DUE_DATE, daysLeft: 30 },
    ]);
  });

  it('e-mails the due date to the principal', async () => {
    await requestDeletion(school.teacher);

    expect((await getEmails(school.principal.email)).at(-1).text).toContain('before 1 April 2027');
  });

  it('returns the open request when asked again', async () => {
    const id = await requestDeletion(school.parent);
    clock.setTime('2027-03-10T08:00:00+02:00');

    expect(await readBody(school.parent.post('/deletion-requests'))).toEqual({ id, dueDate: DUE_DATE });
  });

  it('refuses the last principal', async () => {
    expect(formatError(await school.principal.post('/deletion-requests'))).toBe('409 LAST_PRINCIPAL');
  });

  it('accepts only one of two principals who ask concurrently', async () => {
    const principals = [school.principal, await createUser(school.principal, { role: 'principal' })];

    const responses = await Promise.all(principals.map((principal) => principal.post('/deletion-requests')));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('erases nothing after a withdrawal', async () => {
    await requestDeletion(school.parent);

    await readBody(school.parent.delete('/me/deletion-request'));
    await runJobsOn(DUE_DATE);

    const parent = await renewClient(school.parent);
    expect(await readBody(parent.get('/me/deletion-request'))).toEqual({ request: null, isLastPrincipal: false });
  });
});

describe('completion by a principal', () => {
  it('revokes the requester’s token', async () => {
    await eraseUser(school, school.parent);

    expect(formatError(await school.parent.get('/me'))).toBe('401 UNAUTHENTICATED');
  });

  it('frees the address for a new account', async () => {
    await eraseUser(school, school.parent);

    const parent = await createParent(school.principal, [school.childId], { email: school.parent.email });

    expect(parent.id).not.toBe(school.parent.id);
  });

  it('refuses to cover an enrolled child', async () => {
    const response = await sendCompletion(school.principal, await requestDeletion(school.parent), [school.childId]);

    expect(formatError(response)).toBe('409 CHILD_STILL_ENROLLED');
  });

  it('refuses to cover another family’s child', async () => {
    const otherChildId = await createChild(school.principal, school.classId, { status: 'archived' });

    const response = await sendCompletion(school.principal, await requestDeletion(school.parent), [otherChildId]);

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });

  it('keeps an archived child whom the principal did not choose', async () => {
    await archiveChild(school);

    await eraseUser(school, school.parent);

    expect(await hasChildRow()).toBe(true);
  });

  it('applies one of two concurrent completions', async () => {
    const requestId = await requestDeletion(school.parent);

    const responses = await Promise.all([1, 2].map(() => sendCompletion(school.principal, requestId)));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('tells the principal of an enrolled child who has no guardian left', async () => {
    await eraseUser(school, school.parent);

    expect(await listNotificationTypes(school.principal)).toEqual(['guardian_missing']);
  });

  it('reports no missing guardian while another remains', async () => {
    await createParent(school.principal, [school.childId]);

    await eraseUser(school, school.parent);

    expect(await listNotificationTypes(school.principal)).toEqual([]);
  });

  it('e-mails what was erased, what is kept and until when', async () => {
    await eraseFamily(school);

    const { text } = (await getEmails(school.parent.email)).at(-1);

    expect(text).toMatch(/erased:.+Carli’s profile.+kept:.+attendance.+until 2 March 2030.+injury.+15 July 2040/s);
  });

  it('e-mails in the requester’s language', async () => {
    await readBody(school.parent.patch('/me', { language: 'af' }));

    await eraseUser(school, school.parent);

    expect((await getEmails(school.parent.email)).at(-1).subject).toBe('U inligting is geskrap');
  });
});

describe('the job', () => {
  it('reminds the principal once a week before the due date, and once a day before', async () => {
    await requestDeletion(school.parent);
    const reminderCounts = [];

    for (const date of ['2027-03-24', '2027-03-25', '2027-03-30', '2027-03-31']) {
      await runJobsOn(date);
      reminderCounts.push(
        (await listNotificationTypes(school.principal)).filter((type) => type === 'deletion_reminder').length,
      );
    }

    expect(reminderCounts).toEqual([0, 1, 1, 2]);
  });

  it.each([DUE_DATE, '2027-04-05'])('completes a due request on %s', async (date) => {
    await requestDeletion(school.parent);

    await runJobsOn(date);

    expect(await listRequests('completed')).toMatchObject([{ completionDate: date, requester: null }]);
  });

  it.each([
    { isArchived: true, hasOtherGuardian: false, isKept: false },
    { isArchived: true, hasOtherGuardian: true, isKept: true },
    { isArchived: false, hasOtherGuardian: false, isKept: true },
  ])('has isKept=$isKept for isArchived=$isArchived hasOtherGuardian=$hasOtherGuardian', async (testCase) => {
    if (testCase.hasOtherGuardian) await createParent(school.principal, [school.childId]);
    if (testCase.isArchived) await archiveChild(school);
    await requestDeletion(school.parent);

    await runJobsOn(DUE_DATE);

    expect(await hasChildRow()).toBe(testCase.isKept);
  });

  it('leaves the request of someone who has become the last principal open', async () => {
    const otherPrincipal = await createUser(school.principal, { role: 'principal' });
    const id = await requestDeletion(school.principal);
    await readBody(school.principal.patch(`/staff/${otherPrincipal.id}`, { status: 'deactivated' }));

    await runJobsOn(DUE_DATE);

    expect(await listRequests()).toMatchObject([{ id }]);
  });
});
