import { approveBabyReports } from '@/api/endpoints/baby-reports';
import { sendRequest } from '@/api/request';

jest.mock('@/api/request');

const reportIds = Array.from({ length: 45 }, (_id, index) => `report-${index}`);

beforeEach(() => {
  sendRequest
    .mockReset()
    .mockImplementation(async (_method, _path, { body }) => ({ completedIds: body.reportIds, skippedIds: [] }));
});

it('approves at most 20 reports per request', async () => {
  await approveBabyReports(reportIds);

  expect(sendRequest.mock.calls.map(([, , { body }]) => body.reportIds.length)).toEqual([20, 20, 5]);
});

it('combines the results of all requests', async () => {
  expect(await approveBabyReports(reportIds)).toEqual({ completedIds: reportIds, skippedIds: [] });
});
