import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { setApiUrl } from '@/api/http-client';

export const API_URL = 'http://localhost';

const apiServer = setupServer();

beforeAll(() => {
  setApiUrl(API_URL);
  apiServer.listen({ onUnhandledRequest: 'error' });
});
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());

export function mockResponse(method, path, body, init?) {
  apiServer.use(http[method](API_URL + path, () => HttpResponse.json(body, init)));
}

export function mockNetworkError(method, path) {
  apiServer.use(http[method](API_URL + path, () => HttpResponse.error()));
}
