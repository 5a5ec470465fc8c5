import { createObservation } from '@/api/endpoints/observations';
import { RequestError } from '@/api/request-error';
import { queryClient } from '@/lib/query-client';
import { getObservationsQueryKey, sendNewObservation } from '@/outbox/operations/observations';

jest.mock('@/api/endpoints/observations');

const payload = { id: 'observation', childId: 'child', text: 'Built a tower.', audioMediaId: 'rejected-recording' };

beforeEach(() => {
  createObservation.mockImplementation(async ({ clientId, ...fields }) => {
    if (fields.audioMediaId) throw new RequestError('NOT_FOUND', 404);
    return { ...fields, id: clientId };
  });
});

it('saves the text of an observation whose recording was rejected', async () => {
  queryClient.setQueryData(getObservationsQueryKey('child'), { pages: [{ items: [] }] });

  await sendNewObservation({ payload });

  expect(queryClient.getQueryData(getObservationsQueryKey('child')).pages[0].items).toMatchObject([
    { text: 'Built a tower.' },
  ]);
});

it('rejects an observation that has only a rejected recording', async () => {
  await expect(sendNewObservation({ payload: { ...payload, text: '' } })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
