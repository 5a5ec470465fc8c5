import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { notifyPrincipals } from '../../../src/modules/notifications/delivery.ts';
import { listItems, readBody } from '../../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment } from '../../support/assessments.ts';
import { reportAbsence } from '../../support/attendance.ts';
import { uploadLogo } from '../../support/files.ts';
import { createTestSchool, listNotificationTypes, registerPrincipal } from '../../support/school.ts';
import { dependencies, getEmails, queryRows, runJobs } from '../../support/server.ts';

const unlinkParent = ({ principal, childId, parent }) =>
  principal.delete(`/children/${childId}/guardians/${parent.id}`);

describe('bell', () => {
  it('tells the principal of a submission', async () => {
    const school = await createTestSchool();

    const assessmentId = await createSubmittedAssessment(school);

    expect(await listItems(school.principal, '/notifications')).toMatchObject([
      { refId: assessmentId, title: 'Carli’s report needs your approval', isRead: false },
    ]);
  });

  it('gives the date that a notification is about', async () => {
    const school = await createTestSchool();

    await reportAbsence(school, { startDate: '2027-04-06' });

    expect(await listItems(school.teacher, '/notifications')).toMatchObject([{ date: '2027-04-06' }]);
  });

  it('does not tell a principal of their own submission', async () => {
    const school = await createTestSchool();

    await createSubmittedAssessment({ ...school, teacher: school.principal });

    expect(await listNotificationTypes(school.principal)).toEqual([]);
  });

  it('marks only the notifications about one record as read', async () => {
    const school = await createTestSchool();
    const refId = await createSubmittedAssessment(school);
    await createSubmittedAssessment(school, { term: 2 });

    await school.principal.post('/notifications/read', { refId });

    expect(await readBody(school.principal.get('/notifications/unread-count'))).toEqual({ unreadCount: 1 });
  });

  it('hides the notifications of an unlinked guardian', async () => {
    const school = await createTestSchool();
    await createApprovedAssessment(school);

    await unlinkParent(school);

    expect(await listNotificationTypes(school.parent)).toEqual([]);
  });

  it('pages without a gap or a repeat', async () => {
    const principal = await registerPrincipal();
    const { id: schoolId } = await readBody(principal.get('/school'));
    const refIds = Array.from({ length: 60 }, () => randomUUID());
    await notifyPrincipals(
      dependencies,
      refIds.map((refId) => ({ schoolId, refId, notificationType: 'trial_ended' })),
    );

    const firstPage = await readBody(principal.get('/notifications'));
    const secondPage = await readBody(principal.get(`/notifications?cursor=${firstPage.nextCursor}`));

    expect([...firstPage.items, ...secondPage.items].map((item) => item.refId)).toEqual(refIds.toReversed());
  });
});

describe('delivery', () => {
  it('e-mails the parent in their language', async () => {
    const school = await createTestSchool();
    await school.parent.patch('/me', { language: 'af' });

    await createApprovedAssessment(school);

    expect(await getEmails(school.parent.email)).toMatchObject([{ subject: 'Carli se vorderingsverslag is gereed' }]);
  });

  it('brands the e-mail with the name and logo of the school', async () => {
    const school = await createTestSchool();
    await uploadLogo(school.principal);

    await createApprovedAssessment(school);

    expect(await getEmails(school.parent.email)).toMatchObject([
      { senderName: 'Sunflower', attachments: [{ contentType: 'image/jpeg' }] },
    ]);
  });

  it('sends no e-mail to a guardian who was unlinked while it was queued', async () => {
    const school = await createTestSchool();
    await createApprovedAssessment(school);

    await unlinkParent(school);

    expect(await getEmails(school.parent.email)).toEqual([]);
  });

  it('retries an e-mail that failed', async () => {
    const school = await createTestSchool();
    await createApprovedAssessment(school);
    vi.spyOn(dependencies.logger, 'error').mockReturnValue();
    const sendEmail = vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValue(new Error('ECONNREFUSED'));
    await runJobs();
    sendEmail.mockRestore();

    await queryRows(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
    );

    expect(await getEmails(school.parent.email)).toHaveLength(1);
  });

  it('pushes the id of the record', async () => {
    const school = await createTestSchool();
    const refId = await createApprovedAssessment(school);

    await runJobs();

    expect(dependencies.pushSender.messages).toContainEqual(
      expect.objectContaining({ userId: school.parent.id, refId }),
    );
  });
});
