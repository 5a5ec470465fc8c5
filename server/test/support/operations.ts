import { readdirSync, readFileSync } from 'node:fs';

export const OPEN_API_DOCUMENT = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(OPEN_API_DOCUMENT.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method, roles: operation['x-roles'] })),
);

const exampleDirectory = new URL('../request-examples/', import.meta.url);
const exampleModules = await Promise.all(
  readdirSync(exampleDirectory).map((fileName) => import(new URL(fileName, exampleDirectory).href)),
);

/**
 * One function per operation id, exported by the files in `request-examples/`. Given a test school, it creates the
 * records that the operation needs and returns a valid request: `{ params, query, body, file, caller, isSchoolWide }`,
 * all optional. `caller` defaults to the principal. `isSchoolWide` marks a record that every family may read.
 * The access test calls each once; the benchmark calls each repeatedly on one school.
 */
export const REQUEST_EXAMPLES = Object.assign({}, ...exampleModules.map((exampleModule) => exampleModule.default));

export function sendRequest(client, { method, path }, { params, query, body, file }) {
  const url = `${path.replace(/{(\w+)}/g, (_match, name) => params[name])}?${new URLSearchParams(query)}`;
  return file ? client.upload(url, file, body) : client[method](url, body);
}
