import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { anonymous, formatError, readBody } from '../support/api-client.ts';
import { createApprovedAssessment, createSubmittedAssessment } from '../support/assessments.ts';
import { OPERATIONS, REQUEST_EXAMPLES, sendRequest } from '../support/operations.ts';
import { createChild, createParent, createTestSchool, registerPrincipal } from '../support/school.ts';
import { startKiosk } from '../support/staff.ts';

const RANDOM_ID_PATTERN = /[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-/;

function hasRecordId({ params, query, body }) {
  return RANDOM_ID_PATTERN.test(
    JSON.stringify([params, query, body], (key, value) => (key === 'clientId' ? undefined : value)),
  );
}

it('has a request example for exactly the operations in openapi.json', () => {
  const operationIds = OPERATIONS.map((operation) => operation.operationId);

  expect(Object.keys(REQUEST_EXAMPLES).sort()).toEqual(operationIds.sort());
});

it('requires a token everywhere but on the sign-in, link and health routes', () => {
  const publicPaths = OPERATIONS.filter((operation) => !operation.roles).map((operation) => operation.path);

  expect(publicPaths.filter((path) => !/^\/(auth\/|links\/|health$)/.test(path))).toEqual([]);
});

it('admits a kiosk to exactly the routes under /kiosk', () => {
  const kioskOperations = OPERATIONS.filter(({ roles }) => roles?.includes('kiosk'));

  expect(kioskOperations).toEqual(OPERATIONS.filter(({ path }) => /^\/kiosk(\/|$)/.test(path)));
});

describe.each(OPERATIONS.filter((operation) => operation.roles))('$operationId', (operation) => {
  let school;
  let request;

  beforeAll(async () => {
    school = await createTestSchool();
    request = await REQUEST_EXAMPLES[operation.operationId](school);
    if (operation.method === 'get' && !hasRecordId(request)) {
      await createApprovedAssessment(school);
      await createSubmittedAssessment(school, { term: 2 });
    }
  });

  /** A request that names a record gets a 404. Any other succeeds, and its response holds none of `hiddenIds`. */
  async function expectIsolation(outsider, hiddenIds) {
    const response = await sendRequest(outsider, operation, request);
    if (hasRecordId(request)) {
      expect(formatError(response)).toBe('404 NOT_FOUND');
    } else {
      expect(response.status).toBeLessThan(500);
      expect(hiddenIds.filter((id) => response.text?.includes(id))).toEqual([]);
    }
  }

  it('refuses a request without a token', async () => {
    expect(formatError(await sendRequest(anonymous, operation, request))).toBe('401 UNAUTHENTICATED');
  });

  it.each(['principal', 'teacher', 'parent'].filter((role) => !operation.roles.includes(role)))(
    'refuses a %s',
    async (role) => {
      expect(formatError(await sendRequest(school[role], operation, request))).toBe('403 FORBIDDEN');
    },
  );

  if (!operation.roles.includes('kiosk')) {
    it('refuses a kiosk', async () => {
      const kiosk = await startKiosk(school.principal);

      expect(formatError(await sendRequest(kiosk, operation, request))).toBe('403 FORBIDDEN');
    });
  }

  it('is isolated from another school', async () => {
    const { childId, classId, principal, teacher, parent } = school;
    const otherPrincipal = await registerPrincipal();
    const outsider = operation.roles.includes('kiosk') ? await startKiosk(otherPrincipal) : otherPrincipal;

    await expectIsolation(outsider, [childId, classId, principal.id, teacher.id, parent.id]);
  });

  if (operation.roles.includes('parent')) {
    it('shows another family only school-wide records', async () => {
      const otherParent = await createParent(school.principal, [await createChild(school.principal, school.classId)]);

      if (request.isSchoolWide) {
        expect((await sendRequest(otherParent, operation, request)).status).toBe(200);
      } else {
        await expectIsolation(otherParent, [school.childId, school.parent.id]);
      }
    });
  }

  if (operation['x-professional']) {
    it('refuses a school on Standard', async () => {
      await school.principal.patch('/school', { plan: 'standard' });
      onTestFinished(() => readBody(school.principal.patch('/school', { plan: 'professional' })));

      const response = await sendRequest(request.caller ?? school.principal, operation, request);

      expect(formatError(response)).toBe('403 PLAN_UPGRADE_REQUIRED');
    });
  }

  it('accepts the permitted caller', async () => {
    const response = await sendRequest(request.caller ?? school.principal, operation, request);

    expect(response.ok, response.text).toBe(true);
  });
});
