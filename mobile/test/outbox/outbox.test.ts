import { MutationObserver } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { uploadMedia } from '@/api/endpoints/media';
import { RequestError } from '@/api/request-error';
import { ACCOUNT_QUERY_KEY, queryClient } from '@/lib/query-client';
import { getRegisterQueryKey } from '@/lib/register-cache';
import { setUploadFileServices } from '@/outbox/operations/uploads';
import { enqueueUpload, enqueueWrites, outbox } from '@/outbox/outbox';
import { endSession } from '@/session/session';

import { mockResponse } from '../support/api-server';
import { deviceServices, signInAs } from '../support/session';

jest.mock('@/api/endpoints/media');

beforeEach(() => signInAs(randomUUID()));
afterEach(() => endSession(deviceServices));

describe('enqueueUpload', () => {
  const retainedUris = new Map();
  const appendFile = jest.fn();

  beforeEach(() => {
    uploadMedia.mockReset().mockImplementation((_fields, appendToForm) => appendToForm('formData'));
    setUploadFileServices({
      appendFile,
      retainedFiles: {
        addFile: async (key) => retainedUris.set(key, `file:///outbox/${key}`),
        hasFile: (key) => retainedUris.has(key),
        getUri: (key) => retainedUris.get(key),
        deleteFile: (key) => retainedUris.delete(key),
      },
    });
  });

  async function uploadLogo() {
    const file = { uri: 'file:///cache/logo.png', mimeType: 'image/png' };
    const mediaId = await enqueueUpload(file, { recordId: '1', label: 'Logo', fields: { purpose: 'logo' } });
    await outbox.flush();
    return mediaId;
  }

  it('sends the retained file under the id that it returned', async () => {
    const mediaId = await uploadLogo();

    expect(uploadMedia.mock.lastCall[0]).toEqual({ purpose: 'logo', clientId: mediaId });
    expect(appendFile).toHaveBeenLastCalledWith('formData', {
      uri: `file:///outbox/${mediaId}`,
      mimeType: 'image/png',
    });
  });

  it('deletes the retained file once it is sent', async () => {
    expect(retainedUris.has(await uploadLogo())).toBe(false);
  });

  it('keeps the retained file while offline', async () => {
    uploadMedia.mockRejectedValue(new RequestError('NETWORK_ERROR'));

    expect(retainedUris.has(await uploadLogo())).toBe(true);
  });

  it('rejects an upload whose file is missing, and sends the one behind it', async () => {
    uploadMedia.mockRejectedValue(new RequestError('NETWORK_ERROR'));
    const missingId = await uploadLogo();
    retainedUris.delete(missingId);
    uploadMedia.mockResolvedValue({});

    await uploadLogo();

    expect(outbox.store.getState().entries).toMatchObject([{ clientId: missingId, errorCode: 'FILE_MISSING' }]);
  });
});

describe('marks', () => {
  const reference = { classId: 'sunbirds', date: '2027-03-02' };

  async function markPresent(childIds) {
    const payloads = childIds.map((childId) => ({ ...reference, childId, clientId: childId, status: 'present' }));
    await enqueueWrites(
      'markAttendance',
      payloads.map((payload) => ({ clientId: payload.clientId, recordId: reference.date, label: '', payload })),
    );
    await outbox.flush();
  }

  it('are applied to the cached register only if accepted', async () => {
    const queryKey = getRegisterQueryKey(reference);
    queryClient.setQueryData(queryKey, {
      ...reference,
      items: ['a', 'b'].map((childId) => ({ childId, status: null, markedAt: null })),
    });
    mockResponse('post', '/attendance/marks', {
      results: [{ clientId: 'a', errorCode: 'NOT_FOUND' }, { clientId: 'b' }],
    });

    await markPresent(['a', 'b']);

    expect(queryClient.getQueryData(queryKey).items.map((item) => item.status)).toEqual([null, 'present']);
  });

  it('that the plan forbids invalidate the account', async () => {
    mockResponse('post', '/attendance/marks', { code: 'PLAN_UPGRADE_REQUIRED' }, { status: 403 });

    await markPresent(['c']);

    expect(queryClient.getQueryState(ACCOUNT_QUERY_KEY).isInvalidated).toBe(true);
  });
});

it('invalidates the account after a direct write that the plan forbids', async () => {
  const mutationFn = () => Promise.reject(new RequestError('PLAN_UPGRADE_REQUIRED', 403));

  await expect(new MutationObserver(queryClient, { mutationFn }).mutate()).rejects.toThrow();

  expect(queryClient.getQueryState(ACCOUNT_QUERY_KEY).isInvalidated).toBe(true);
});
