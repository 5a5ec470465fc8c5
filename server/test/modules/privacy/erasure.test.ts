import { beforeAll, describe, expect, it } from 'vitest';

import { redactText } from '../../../src/modules/erasure/redaction.ts';
import { listItems, readBody } from '../../support/api-client.ts';
import { createApprovedAssessment } from '../../support/assessments.ts';
import { markChild, reportAbsence } from '../../support/attendance.ts';
import { createApprovedBabyReport, createBabySchool } from '../../support/baby-reports.ts';
import { readPdfText } from '../../support/files.ts';
import { acknowledgeIncident, createApprovedIncident } from '../../support/incidents.ts';
import { createObservation, createRedFlag, createSpokenObservation } from '../../support/learning.ts';
import { setPhotoConsent, uploadPhoto } from '../../support/photos.ts';
import { addContact, collectChild, getOwnPerson, ID_NUMBER, scanCode, setCustodyNote } from '../../support/pickup.ts';
import { eraseFamily, eraseUser, getSchoolId, listOccurrences, listStorageKeys } from '../../support/privacy.ts';
import { createChild, createParent, createTestSchool } from '../../support/school.ts';
import { queryRows, runJobs } from '../../support/server.ts';
import { addClockEvent, createApprovedLeave, createQualification, issueBadge } from '../../support/staff.ts';

const PARENT_ID_NUMBER = '8001015009087';

async function createSchoolWithRecords() {
  const school = await createBabySchool();
  const { principal, parent, childId } = school;
  await readBody(principal.patch(`/children/${childId}`, { idNumber: ID_NUMBER }));
  await markChild(school);
  await readBody(reportAbsence(school, { startDate: '2027-03-03', note: `Write to ${parent.email}` }));
  await setPhotoConsent(parent, childId, true);
  await uploadPhoto(parent, childId, 'child_photo');
  await createApprovedAssessment(school);
  await createApprovedBabyReport(school, { value: { condition: 'wet', note: 'Told Marli Botha' } });
  await createObservation(school, { text: `Marli Botha (${PARENT_ID_NUMBER}) spoke to Pieter Marais.` });
  await createSpokenObservation(school);
  await createRedFlag(school);
  await addContact(parent, childId);
  const ownPerson = await getOwnPerson(school);
  const photoMediaId = (await uploadPhoto(parent, childId, 'pickup_photo')).id;
  await readBody(parent.patch(`/pickup-people/${ownPerson.id}`, { idNumber: PARENT_ID_NUMBER, photoMediaId }));
  await scanCode(school, ownPerson);
  await collectChild(school);
  return school;
}

/** Declares one test per value of `getValues`: it is stored before `erase`, and nowhere afterwards. */
function describeErasure(title, { addRecords, erase, getValues }) {
  describe(title, () => {
    let school;
    const occurrencesBefore = {};

    beforeAll(async () => {
      school = await createSchoolWithRecords();
      await addRecords?.(school);
      for (const [label, getValue] of Object.entries(getValues)) {
        occurrencesBefore[label] = await listOccurrences(school, getValue(school));
      }
      await erase(school);
      await runJobs();
    });

    it.each(Object.entries(getValues))(
      'leaves the %s in no row, job or file outside the retained records',
      async (label, getValue) => {
        expect(occurrencesBefore[label]).not.toEqual([]);
        expect(await listOccurrences(school, getValue(school))).toEqual([]);
      },
    );

    it('leaves exactly the files that a row refers to', async () => {
      const schoolId = await getSchoolId(school);
      const statements = ['media', 'report_pdfs', 'retained_files'].map(
        (table) => `select storage_key from ${table} where school_id = $1`,
      );

      const rows = await queryRows(statements.join(' union '), [schoolId]);

      expect((await listStorageKeys(schoolId)).sort()).toEqual(rows.map((row) => row.storage_key).sort());
    });
  });
}

const PARENT_VALUES = {
  'parent’s name': ({ parent }) => parent.name,
  'parent’s e-mail address': ({ parent }) => parent.email,
  'parent’s ID number': () => PARENT_ID_NUMBER,
  'pickup person’s name': () => 'Nomsa Zulu',
};

describeErasure('erasing a parent and an archived child', {
  async addRecords(school) {
    expect((await acknowledgeIncident(school, await createApprovedIncident(school))).ok).toBe(true);
    const childId = await createChild(school.principal, school.classId, { firstName: 'Siya', lastName: 'Dube' });
    await createObservation({ ...school, childId }, { text: 'Played with Carli Botha.' });
  },
  erase: eraseFamily,
  getValues: { ...PARENT_VALUES, 'child’s name': () => 'Carli', 'child’s ID number': () => ID_NUMBER },
});

describeErasure('erasing the parent of an enrolled child', {
  erase: (school) => eraseUser(school, school.parent),
  getValues: PARENT_VALUES,
});

describeErasure('erasing a teacher', {
  async addRecords(school) {
    await readBody(addClockEvent(school, '2027-03-02', '07:00'));
    await createApprovedLeave(school);
    await createQualification(school, '2027-03-10');
    await issueBadge(school);
    await runJobs();
  },
  erase: (school) => eraseUser(school, school.teacher),
  getValues: { name: ({ teacher }) => teacher.name, 'e-mail address': ({ teacher }) => teacher.email },
});

it('keeps the address out of the queue while the confirmation is unsent', async () => {
  const school = await createTestSchool();

  await eraseUser(school, school.parent);

  expect(await listOccurrences(school, school.parent.email)).toEqual([]);
});

it('keeps an erased teacher’s report readable for the parent', async () => {
  const school = await createTestSchool();
  const assessmentId = await createApprovedAssessment(school);

  await eraseUser(school, school.teacher);
  await runJobs();

  expect(await readPdfText(school.parent, `/assessments/${assessmentId}/pdf`)).toContain('Name removed');
});

it('removes an erased teacher from the staff list', async () => {
  const school = await createTestSchool();

  await eraseUser(school, school.teacher);

  expect(await listItems(school.principal, '/staff')).toMatchObject([{ id: school.principal.id }]);
});

it('keeps the emergency contacts and the custody note of an enrolled child', async () => {
  const school = await createTestSchool();
  await addContact(school.parent, school.childId);
  await setCustodyNote(school, 'Do not release to Marli Botha.');

  await eraseUser(school, school.parent);

  expect(await readBody(school.teacher.get(`/children/${school.childId}/emergency-profile`))).toMatchObject({
    contacts: [{ name: 'Hester Botha', phone: '+27837654321' }],
    custodyNote: 'Do not release to Marli Botha.',
  });
});

it('keeps the signed incident of an enrolled child', async () => {
  const school = await createTestSchool();
  const incidentId = await createApprovedIncident(school);
  await acknowledgeIncident(school, incidentId);

  await eraseUser(school, school.parent);
  await runJobs();

  expect(await readPdfText(school.principal, `/incidents/${incidentId}/pdf`)).toContain('Marli Botha');
});

it('ends the photo consent that only the erased guardian gave', async () => {
  const school = await createTestSchool();
  await setPhotoConsent(school.parent, school.childId, true);

  await eraseUser(school, school.parent);

  expect(await listItems(school.teacher, '/children')).toMatchObject([{ hasPhotoConsent: false }]);
});

it('keeps the rest of each note that names the erased person', async () => {
  const school = await createTestSchool();
  for (const text of ['Marli Botha sang.', 'Marli Botha baked.']) await createObservation(school, { text });

  await eraseUser(school, school.parent);

  const observations = await listItems(school.teacher, `/observations?childId=${school.childId}`);
  expect(observations.map(({ text }) => text)).toEqual(['Name removed baked.', 'Name removed sang.']);
});

it('leaves the name of a remaining namesake in notes', async () => {
  const school = await createTestSchool();
  await createObservation(school, { text: 'Marli Botha visited.' });

  await eraseUser(school, await createParent(school.principal, [school.childId]));

  expect(await listOccurrences(school, 'Marli Botha visited.')).toEqual(['observations']);
});

it.each([
  ['zoë du toit', 'Zoë du Toit’s bag', 'X’s bag'],
  ['Ann Nel', 'Joann Nel and Ann Nelson', 'Joann Nel and Ann Nelson'],
  ['Grace', 'Grace before lunch', 'Grace before lunch'],
  ['Is A', 'She is a helper', 'She is a helper'],
  ['A.* B(', 'Any Body', 'Any Body'],
])('redacts the name %s from “%s” as “%s”', (name, text, expectedText) => {
  expect(redactText(text, { names: [name], identifiers: [], placeholder: 'X' })).toBe(expectedText);
});
