import supertest from 'supertest';

import { httpServer } from './server.ts';

let defaultTarget = httpServer;

/** Sends the requests of every client without a `target` of its own to the server at `origin`. */
export function setDefaultTarget(origin) {
  defaultTarget = origin;
}

export function createApiClient(token?, target?) {
  function createRequest(method, path) {
    const request = supertest(target ?? defaultTarget)[method](path);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }
  return {
    token,
    get: (path) => createRequest('get', path),
    post: (path, body?) => createRequest('post', path).send(body),
    put: (path, body?) => createRequest('put', path).send(body),
    patch: (path, body?) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path),
    upload: (path, file, fields = {}) => createRequest('post', path).field(fields).attach('file', file, 'upload'),
  };
}

export const anonymous = createApiClient();

/** Returns the body of a request that a test relies on, and throws if it failed. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(`${request.method} ${request.url} failed with status=${response.status}: ${response.text}`);
  return response.body;
}

export async function listItems(client, path) {
  return (await readBody(client.get(path))).items;
}

/** Returns, for example, `409 INVALID_TRANSITION`. */
export function formatError(response) {
  return `${response.status} ${response.body.code}`;
}
