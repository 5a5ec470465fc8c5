import { describe, expect, it } from 'vitest';

import { formatError, listItems, readBody } from '../../support/api-client.ts';
import {
  buildChildCsv,
  buildCsv,
  buildLongList,
  CLASS_LIST,
  importFile,
  previewFile,
  requestImport,
} from '../../support/class-lists.ts';
import { createTestSchool, registerPrincipal } from '../../support/school.ts';

const CARLI = { Name: 'CARLI', Surname: 'Botha', DOB: '15/07/2021' };

describe('import', () => {
  it('stores nothing for a preview', async () => {
    const principal = await registerPrincipal();

    await previewFile(principal, buildCsv(CLASS_LIST));

    expect(await listItems(principal, '/classes')).toEqual([]);
  });

  it('creates classes with the age band of their children', async () => {
    const principal = await registerPrincipal();

    await importFile(principal, buildCsv(CLASS_LIST));

    expect(await listItems(principal, '/classes')).toMatchObject([
      { name: 'Ladybirds', ageBand: '0-18m', isBaby: true, year: 2027, childCount: 1 },
      { name: 'Meerkats', ageBand: '3-4y', isBaby: false, childCount: 2 },
      { name: 'Owls', ageBand: '5-6y', childCount: 1 },
    ]);
  });

  it('applies a corrected age band', async () => {
    const principal = await registerPrincipal();

    await importFile(principal, buildChildCsv({ Class: 'Owls' }), {
      newClasses: [{ name: 'Owls', ageBand: 'grade_r' }],
    });

    expect(await listItems(principal, '/classes')).toMatchObject([{ ageBand: 'grade_r' }]);
  });

  it('adds to an existing class whose name differs in case', async () => {
    const { principal } = await createTestSchool();

    await importFile(principal, buildChildCsv({ Class: 'SUNBIRDS' }));

    expect(await listItems(principal, '/classes')).toMatchObject([{ name: 'Sunbirds', childCount: 2 }]);
  });

  it('puts rows without a class in the chosen class', async () => {
    const { principal } = await createTestSchool();

    await importFile(principal, buildChildCsv({}), { defaultClassName: 'Sunbirds' });

    expect(await listItems(principal, '/classes')).toMatchObject([{ childCount: 2 }]);
  });

  it('imports a semicolon file with a byte-order mark as one child born on 3 April', async () => {
    const principal = await registerPrincipal();

    await readBody(
      principal.upload('/children/import', Buffer.from('\uFEFFNaam;Van;Geboortedatum\r\nToets;Kind;03/04/2023\r\n')),
    );

    expect(await listItems(principal, '/children')).toMatchObject([
      { firstName: 'Toets', lastName: 'Kind', dateOfBirth: '2023-04-03' },
    ]);
  });

  describe('with an empty and an impossible birth date', () => {
    const file = buildChildCsv({ DOB: '' }, { DOB: '31/02/2023' }, {});

    it('names the row and column of each', async () => {
      expect((await previewFile(await registerPrincipal(), file)).rows).toMatchObject([
        { rowNumber: 2, errors: [{ code: 'required', field: 'dateOfBirth', column: 'C' }] },
        { rowNumber: 3, errors: [{ code: 'date_impossible', field: 'dateOfBirth', column: 'C', value: '31/02/2023' }] },
        { rowNumber: 4, errors: [] },
      ]);
    });

    it('imports the other rows', async () => {
      expect(await importFile(await registerPrincipal(), file)).toMatchObject({ childCount: 1, skippedRowCount: 2 });
    });
  });
});

describe('column mapping', () => {
  const columns = ['lastName', 'firstName', 'dateOfBirth'].map((field, index) => ({ index, field }));

  it('refuses a file without a required column', async () => {
    const response = await requestImport(await registerPrincipal(), Buffer.from('Name,Surname\nAnn,Nel'));

    expect(formatError(response)).toBe('400 IMPORT_COLUMNS_MISSING');
  });

  it.each([
    ['unknown headers', 'Isibongo,Igama,Usuku\nNel,Ann,2023-01-01'],
    ['no header', 'Nel,Ann,2023-01-01'],
  ])('applies a corrected mapping to a file with %s', async (_form, text) => {
    const principal = await registerPrincipal();

    await importFile(principal, Buffer.from(text), { columns });

    expect(await listItems(principal, '/children')).toMatchObject([{ firstName: 'Ann', lastName: 'Nel' }]);
  });

  it('refuses two columns for one field', async () => {
    const options = { columns: [...columns, { index: 3, field: 'firstName' }] };

    expect(formatError(await requestImport(await registerPrincipal(), buildCsv(CLASS_LIST), options))).toBe(
      '400 VALIDATION_FAILED',
    );
  });
});

describe('children that the school has', () => {
  it('adds a file once when it is sent twice concurrently', async () => {
    const principal = await registerPrincipal();

    const results = await Promise.all([1, 2].map(() => importFile(principal, buildCsv(CLASS_LIST))));

    expect(results).toContainEqual({ childCount: 4, classCount: 3, guardianCount: 3, skippedRowCount: 0 });
    expect(results).toContainEqual({ childCount: 0, classCount: 0, guardianCount: 0, skippedRowCount: 0 });
  });

  it('does not bring back an archived child', async () => {
    const { principal, childId } = await createTestSchool();
    await principal.patch(`/children/${childId}`, { status: 'archived' });

    await importFile(principal, buildChildCsv(CARLI));

    expect(await listItems(principal, '/children')).toEqual([]);
  });

  it('does not link an unlinked guardian again', async () => {
    const { principal, parent, childId } = await createTestSchool();
    await principal.delete(`/children/${childId}/guardians/${parent.id}`);

    await importFile(principal, buildChildCsv({ ...CARLI, Parent: parent.name, Email: parent.email }));

    expect(await listItems(parent, '/children')).toEqual([]);
  });

  it('warns that a different allergy is not stored', async () => {
    const { principal } = await createTestSchool();

    const { rows } = await previewFile(principal, buildChildCsv({ ...CARLI, Allergies: 'Nuts' }));

    expect(rows).toMatchObject([
      { status: 'existing', warnings: [{ code: 'differs_from_record', field: 'allergies' }] },
    ]);
  });

  it('rejects another name with the same ID number', async () => {
    const principal = await registerPrincipal();
    await importFile(principal, buildChildCsv({ Name: 'Ann', ID: '2203155123084' }));

    const { rows } = await previewFile(principal, buildChildCsv({ Name: 'Anne', ID: '2203155123084' }));

    expect(rows[0].errors).toMatchObject([{ code: 'id_number_in_use' }]);
  });
});

describe('plan limit', () => {
  const file = buildCsv(buildLongList(31));

  async function createStandardPrincipal() {
    const { principal } = await createTestSchool();
    await readBody(principal.patch('/school', { plan: 'standard' }));
    return principal;
  }

  it('says how many children fit', async () => {
    const { planLimit, rows } = await previewFile(await createStandardPrincipal(), file);

    expect(planLimit).toEqual({ limit: 30, availableCount: 29, canUpgrade: true });
    expect(rows.slice(28).map((row) => row.status)).toEqual(['new', 'over_limit', 'over_limit']);
  });

  it('stores nothing of a file that exceeds the limit', async () => {
    const principal = await createStandardPrincipal();

    expect(formatError(await requestImport(principal, file))).toBe('403 PLAN_LIMIT');
    expect(await listItems(principal, '/classes')).toMatchObject([{ childCount: 1 }]);
  });

  it('imports the children that fit on request', async () => {
    const result = await importFile(await createStandardPrincipal(), file, { skipsRowsOverLimit: true });

    expect(result).toMatchObject({ childCount: 29, guardianCount: 29, skippedRowCount: 2 });
  });

  it('holds for two concurrent imports', async () => {
    const principal = await createStandardPrincipal();

    const responses = await Promise.all(
      [buildLongList(28), CLASS_LIST].map((rows) => requestImport(principal, buildCsv(rows))),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });
});
