import { afterAll, beforeAll, beforeEach } from 'vitest';

import { getSiblingDatabaseUrl } from '../../dev/database.ts';
import { clock, startTestServer, stopTestServer, TEST_TIME } from './server.ts';

beforeAll(() => startTestServer(getSiblingDatabaseUrl('test_template')));
beforeEach(() => clock.setTime(TEST_TIME));
afterAll(() => stopTestServer());
