import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

import { readBody } from './api-client.ts';
import { extractPdfPages } from './files.ts';
import { clock, mediaDirectory, queryRows, runJobs } from './server.ts';

export async function requestDeletion(user) {
  return (await readBody(user.post('/deletion-requests'))).id;
}

export function sendCompletion(principal, requestId, childIds = []) {
  return principal.post(`/deletion-requests/${requestId}/complete`, { childIds });
}

/** Requests deletion as `user`, completes it as the principal, and returns the request's id. */
export async function eraseUser({ principal }, user, childIds = []) {
  const requestId = await requestDeletion(user);
  await readBody(sendCompletion(principal, requestId, childIds));
  return requestId;
}

export function archiveChild({ principal, childId }) {
  return readBody(principal.patch(`/children/${childId}`, { status: 'archived' }));
}

/** Erases the test school's parent and child. */
export async function eraseFamily(school) {
  await archiveChild(school);
  return eraseUser(school, school.parent, [school.childId]);
}

export function runJobsOn(date) {
  clock.setTime(`${date}T03:00:00+02:00`);
  return runJobs();
}

/** Returns the content of each entry of a ZIP file, by path. */
export async function downloadArchive(user, path) {
  const entries = unzipSync(await readBody(user.get(path).responseType('blob')));
  return Object.fromEntries(Object.entries(entries).map(([name, content]) => [name, Buffer.from(content)]));
}

export function listPaths(archive, pattern) {
  return Object.keys(archive).filter((path) => pattern.test(path));
}

export function parseTable(archive, tableName) {
  return Papa.parse(archive[`tables/${tableName}.csv`].toString(), { header: true, skipEmptyLines: true }).data;
}

export function listEntriesContaining(archive, text) {
  return Object.keys(archive).filter((path) => archive[path].includes(text));
}

export async function getSchoolId({ principal }) {
  return (await queryRows('select school_id from users where id = $1', [principal.id]))[0].school_id;
}

export async function listStorageKeys(schoolId) {
  const paths = await readdir(mediaDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(`${schoolId}/`));
}

/** Searches every table and the job queue. With `schoolId`, skips the rows of other schools. */
export async function listTablesContaining(text, schoolId = null) {
  const tables = await queryRows(
    `select format('%I.%I', schemaname, tablename) as identifier, tablename as name
     from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const statements = tables.map(
    ({ identifier, name }) =>
      `select '${name}' as name from ${identifier} as record
       where strpos(lower(to_jsonb(record)::text), lower($1)) > 0 and coalesce(to_jsonb(record) ->> 'school_id' = $2, true)`,
  );
  return (await queryRows(`${statements.join(' union ')} order by name`, [text, schoolId])).map((row) => row.name);
}

/** Returns the tables and the stored files, other than the retained records, that hold `text`. */
export async function listOccurrences(school, text) {
  const schoolId = await getSchoolId(school);
  const occurrences = (await listTablesContaining(text, schoolId)).filter((name) => name !== 'retained_files');
  const retainedKeys = (await queryRows('select storage_key from retained_files')).map((row) => row.storage_key);
  for (const storageKey of await listStorageKeys(schoolId)) {
    if (retainedKeys.includes(storageKey)) continue;
    const file = await readFile(join(mediaDirectory, storageKey));
    const content = file.indexOf('%PDF') === 0 ? (await extractPdfPages(file)).join(' ') : file;
    if (content.includes(text)) occurrences.push(`file ${storageKey}`);
  }
  return occurrences;
}
