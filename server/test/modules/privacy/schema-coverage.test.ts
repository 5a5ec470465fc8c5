import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { beforeAll, expect, it } from 'vitest';

import { USER_OWNED_ROWS } from '../../../src/modules/erasure/user-queries.ts';
import { downloadArchive } from '../../support/privacy.ts';
import { registerPrincipal } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

const NOT_IN_PERSONAL_EXPORT = {
  assessments: 'exported as PDFs',
  audit_entries: 'for principals only',
  baby_reports: 'exported as PDFs',
  custody_notes: 'for staff only',
  incidents: 'exported as PDFs',
  link_tokens: 'credentials',
  media: 'exported as files',
  observations: 'for staff only',
  pickup_refusals: 'for staff only',
  red_flags: 'for staff only',
  report_pdfs: 'exported as files',
  retained_files: 'for principals only',
  rollover_moves: 'for staff only',
  skill_ratings: 'exported as PDFs',
};

const CHILD_REFERENCES_WITHOUT_CASCADE = {
  'audit_entries.child_id': 'holds only the id',
  'media.child_id': 'deleted with its file by deleteChildRows',
};

/** These rows belong to someone else's record. They remain, and refer to the anonymised account. */
const ANONYMIZED_USER_REFERENCES = [
  'absence_reports.reporter_id',
  'attendance_marks.marked_by',
  'audit_entries.actor_id',
  'clock_corrections.author_id',
  'deletion_requests.user_id',
  'emergency_contacts.guardian_id',
  'media.uploader_id',
  'observations.author_id',
  'pickup_refusals.staff_id',
  'pickups.staff_id',
  'red_flags.author_id',
  'reports.approver_id',
  'reports.author_id',
];

let references;

beforeAll(async () => {
  // Foreign keys, and the columns that are named like one and have none.
  references = await queryRows(`
    with foreign_keys as (
      select conrelid::regclass::text as source, attname::text as name, confrelid::regclass::text as target,
        confdeltype = 'c' as "isCascading"
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
      where contype = 'f' and attname <> 'school_id')
    select * from foreign_keys
    union all
    select table_name, column_name, case when column_name like '%child_id' then 'children' else 'users' end, false
    from information_schema.columns
    where table_schema = 'public' and column_name ~ '(child|user|actor|author|guardian|staff)_id$'
      and (table_name::text, column_name::text) not in (select source, name from foreign_keys)`);
});

function listColumns(isIncluded) {
  return references
    .filter(isIncluded)
    .map(({ source, name }) => `${source}.${name}`)
    .sort();
}

/** Returns the tables that refer to a child or a user, directly or through another table, and that the export lacks. */
async function listUnexportedTables(exportPath) {
  const tableNames = new Set(['children', 'users']);
  for (const tableName of tableNames) {
    for (const { source, target } of references) if (target === tableName) tableNames.add(source);
  }
  const archive = await downloadArchive(await registerPrincipal(), exportPath);
  return [...tableNames].filter((tableName) => !archive[`tables/${tableName}.csv`]).sort();
}

it('has every table that refers to a child or a user in the school export', async () => {
  expect(await listUnexportedTables('/school/export')).toEqual([]);
});

it('has every such table in the personal export, or a reason for leaving it out', async () => {
  expect(await listUnexportedTables('/me/export')).toEqual(Object.keys(NOT_IN_PERSONAL_EXPORT));
});

it('deletes every row that refers to an erased child', () => {
  const columns = listColumns(({ target, isCascading }) => target === 'children' && !isCascading);

  expect(columns).toEqual(Object.keys(CHILD_REFERENCES_WITHOUT_CASCADE));
});

it('deletes every row that refers to a report of an erased child', () => {
  expect(listColumns(({ target, isCascading }) => target === 'reports' && !isCascading)).toEqual([]);
});

it('deletes or anonymises every row that refers to an erased user', () => {
  const deletedReferences = USER_OWNED_ROWS.map(
    ({ column }) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );

  expect(listColumns(({ target }) => target === 'users')).toEqual(
    [...deletedReferences, ...ANONYMIZED_USER_REFERENCES].sort(),
  );
});

it('exports no column that is named like a credential', async () => {
  const archive = await downloadArchive(await registerPrincipal(), '/school/export');

  const headers = Object.values(archive).flatMap((content) => content.toString().split(/\r?\n/)[0].split(','));

  expect(headers.filter((header) => /hash|token|secret|password|code$/i.test(header))).toEqual([]);
});
