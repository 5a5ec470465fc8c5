import { expect, it } from 'vitest';

import { listItems, readBody } from '../../support/api-client.ts';
import { importFile, previewFile } from '../../support/class-lists.ts';
import { createChild, createClass, createInvite, registerPrincipal } from '../../support/school.ts';
import { queryRows } from '../../support/server.ts';

const CHILD = {
  firstName: '=Zoë',
  lastName: "'t Hart",
  dateOfBirth: '2022-03-15',
  language: 'af',
  idNumber: '2203155123084',
  allergies: '- Nuts, "raw" egg\n- Bees; wasps',
  medicalAid: "'+Plus 123",
  enrolmentDate: '2026-01-14',
};
const PHONES = ['+27825550101', '+442079460958', null];

async function downloadFile(principal, path = '/class-list/csv') {
  return Buffer.from((await principal.get(path)).text);
}

/** One child with three guardians, and text that a spreadsheet would evaluate or split. */
async function createExportSchool(language = 'en') {
  const principal = await registerPrincipal({ language });
  const childId = await createChild(principal, await createClass(principal, { name: '@Owls' }), CHILD);
  for (const [index, phone] of PHONES.entries()) {
    await createInvite(principal, { role: 'parent', name: `Parent ${index}`, phone, childIds: [childId] });
  }
  return { principal, childId };
}

it.each(['en', 'af'])('imports an export in language=%s into another school unchanged', async (language) => {
  const file = await downloadFile((await createExportSchool(language)).principal);
  const principal = await registerPrincipal({ language });

  await importFile(principal, file);

  const [{ id }] = await listItems(principal, '/children');
  expect(await readBody(principal.get(`/children/${id}`))).toMatchObject({
    ...CHILD,
    className: '@Owls',
    ageBand: 'grade_r',
  });
  expect((await listItems(principal, `/children/${id}/guardians`)).map(({ phone }) => phone)).toEqual(PHONES);
  expect(String(await downloadFile(principal))).toBe(String(file));
});

it('finds nothing new or different in the school’s own export', async () => {
  const { principal } = await createExportSchool();

  const { rows } = await previewFile(principal, await downloadFile(principal));

  expect(rows).toMatchObject(Array(2).fill({ status: 'existing', errors: [], warnings: [] }));
});

it.each(["'=Zoë", '220315 5123 084', '082 555 0101'])(
  'writes %s so that Excel keeps it as text',
  async (expectedText) => {
    const { principal } = await createExportSchool();

    expect(String(await downloadFile(principal))).toContain(expectedText);
  },
);

it('audits the export and each ID number in it', async () => {
  const { principal, childId } = await createExportSchool();

  await downloadFile(principal);

  const entries = await queryRows(
    'select action, child_id from audit_entries where actor_id = $1 order by sequence_number',
    [principal.id],
  );
  expect(entries.slice(-2)).toEqual([
    { action: 'class_list_exported', child_id: null },
    { action: 'child_identity_read', child_id: childId },
  ]);
});

it.each(['en', 'af'])('recognises every column of the template in language=%s', async (language) => {
  const principal = await registerPrincipal({ language });
  const template = await downloadFile(principal, '/class-list/template');

  const { columns } = await previewFile(principal, Buffer.from(`${template}Ann,Nel,2023-01-01`));

  expect(columns.map(({ field }) => field !== null)).toEqual(Array(16).fill(true));
});
