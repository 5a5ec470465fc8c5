import { expect, it } from 'vitest';

import { TODAY } from '../support/attendance.ts';
import { createChildren, createParent, listNotificationTypes } from '../support/school.ts';
import { clock, queryRows } from '../support/server.ts';
import { createDeployment, waitForEmptyQueue } from './fixtures.ts';

it('sends each parent one absence notice when two instances reach the cut-off', async () => {
  const deployment = await createDeployment();
  const { principal, classId } = deployment.school;
  const servers = [deployment.server, await deployment.startInstance()];
  const childIds = await createChildren(principal, classId, 3);
  const parents = await Promise.all(childIds.map((childId) => createParent(principal, [childId])));
  await waitForEmptyQueue();
  const countEmails = () => parents.map((parent) => deployment.listEmails(parent).length);
  const expectedEmailCounts = countEmails().map((emailCount) => emailCount + 1);

  clock.setTime(`${TODAY}T09:00:00+02:00`);
  await Promise.all(servers.map((server) => server.synchronizeClock()));
  // More jobs than one instance runs at a time, so both process the cut-off concurrently.
  await queryRows(`select graphile_worker.add_job('process_absence_cutoffs') from generate_series(1, 6)`);
  await waitForEmptyQueue();

  expect(await Promise.all(parents.map(listNotificationTypes))).toEqual(parents.map(() => ['attendance_absent']));
  expect(countEmails()).toEqual(expectedEmailCounts);
});
