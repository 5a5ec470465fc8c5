import { inspect } from 'node:util';

import { beforeAll, expect, it } from 'vitest';

import { sampleBadRequests } from '../support/bad-requests.ts';
import { OPERATIONS, REQUEST_EXAMPLES, sendRequest } from '../support/operations.ts';
import { createTestSchool } from '../support/school.ts';
import { startWriteLog, takeWrittenTables } from '../support/write-log.ts';

/** These count refused attempts on purpose. */
const ATTEMPT_TABLES = ['rate_limits'];

let school;

beforeAll(async () => {
  school = await createTestSchool();
  await startWriteLog(ATTEMPT_TABLES);
});

async function createBadRequests(operation) {
  const requests = sampleBadRequests(operation, await REQUEST_EXAMPLES[operation.operationId](school));
  await takeWrittenTables();
  return requests;
}

function describeRequest({ params, query, body, file }) {
  const options = { depth: 5, maxStringLength: 40, maxArrayLength: 2, breakLength: Infinity, compact: true };
  return inspect({ params, query, body, fileSize: file?.length }, options);
}

it.each(OPERATIONS.filter(({ parameters, requestBody }) => parameters?.length || requestBody))(
  '$operationId answers bad input without a server error or a partial write',
  async (operation) => {
    const failures = [];
    let requests = await createBadRequests(operation);

    for (const index of requests.keys()) {
      const request = requests[index];
      const { ok: isAccepted, status } = await sendRequest(request.caller ?? school.principal, operation, request);
      const writtenTables = await takeWrittenTables();
      if (status >= 500 || (!isAccepted && writtenTables.length > 0)) {
        failures.push(`status=${status} writtenTables=${writtenTables.join()} ${describeRequest(request)}`);
      }
      // An extreme value can be valid. Its write uses up the example's record or client id.
      if (isAccepted && writtenTables.length > 0) requests = await createBadRequests(operation);
    }

    expect(failures).toEqual([]);
  },
);
