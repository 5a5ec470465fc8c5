import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { formatError, readBody } from '../../support/api-client.ts';
import {
  attachEvidence,
  createFilledIncident,
  createSignedIncident,
  createSubmittedIncident,
  KNEE_POINT,
  MINOR_FALL,
  signIncident,
  startIncident,
  SUSPECTED_ABUSE,
  uploadSignature,
} from '../../support/incidents.ts';
import { sendPhoto, uploadPhoto } from '../../support/photos.ts';
import { createChild, createTestSchool, createUser } from '../../support/school.ts';

let school;
beforeAll(async () => {
  school = await createTestSchool();
});

const readIncident = (incidentId) => readBody(school.teacher.get(`/incidents/${incidentId}`));
const editIncident = (incidentId, changes) => school.teacher.patch(`/incidents/${incidentId}`, changes);
const submitIncident = (incidentId) => school.teacher.post(`/incidents/${incidentId}/submit`);
const buildClassification = (answers) => ({ classification: { ...MINOR_FALL.classification, ...answers } });

describe('a new draft', () => {
  it('has the reporter and the child prefilled', async () => {
    const { sections } = await readIncident(await startIncident(school));

    expect(sections).toMatchObject({
      reporterDetails: { centreName: 'Sunflower', reporterName: 'Pieter Marais', role: 'teacher' },
      childDetails: { childName: 'Carli Botha', dateOfBirth: '2021-07-15', className: 'Sunbirds' },
    });
  });

  it('takes the registration number from an earlier incident', async () => {
    await startIncident(school, { reporterDetails: { registrationNumber: 'C 1234' } });

    const { sections } = await readIncident(await startIncident(school));

    expect(sections.reporterDetails.registrationNumber).toBe('C 1234');
  });

  it('is created once for a clientId that is sent twice concurrently', async () => {
    const body = { clientId: randomUUID(), childId: school.childId };

    const responses = await Promise.all([1, 2].map(() => school.teacher.post('/incidents', body)));

    expect(responses.map((response) => response.body.id)).toEqual([body.clientId, body.clientId]);
  });

  it('is refused for an archived child', async () => {
    const childId = await createChild(school.principal, school.classId, { status: 'archived' });

    expect(formatError(await school.teacher.post('/incidents', { clientId: randomUUID(), childId }))).toBe(
      '409 CHILD_ARCHIVED',
    );
  });
});

describe('submission', () => {
  it('is blocked without the witness signature', async () => {
    const incidentId = await createFilledIncident(school);
    await signIncident(school, incidentId, ['teacher']);

    const response = await submitIncident(incidentId);

    expect([response.status, response.body.details.missingSections]).toEqual([409, ['signatures']]);
  });

  it('lists every missing section of an empty draft', async () => {
    const response = await submitIncident(await startIncident(school));

    expect(response.body.details.missingSections).toEqual([...Object.keys(MINOR_FALL), 'signatures']);
  });

  it.each([
    ['medical care', buildClassification({ severity: 'medical_care' }), ['medicalCare', 'correctiveActions']],
    [
      'a serious incident',
      buildClassification({ severity: 'serious' }),
      ['medicalCare', 'authorityNotification', 'correctiveActions'],
    ],
    ['a missing child', buildClassification({ type: 'missing_child' }), ['authorityNotification']],
    ['suspected abuse', buildClassification({ isAbuseSuspected: true }), ['authorityNotification']],
    ['suspected abuse with no parent informed', { ...SUSPECTED_ABUSE, guardianNotification: {} }, []],
    [
      'no supervision before arrival',
      { timeAndLocation: { ...MINOR_FALL.timeAndLocation, location: 'before_arrival' }, supervision: {} },
      [],
    ],
    ['the author as witness', { witnesses: { ...MINOR_FALL.witnesses, witnessName: 'pieter  MARAIS' } }, ['witnesses']],
    ['first aid without a treatment', { firstAid: { firstAidStatus: 'given', treatments: [] } }, ['firstAid']],
    ['a blank account', { description: { account: '  ' } }, ['description']],
  ])('requires the right sections for %s', async (_description, sections, expectedSections) => {
    const response = await submitIncident(await createFilledIncident(school, sections));

    expect(response.body.details.missingSections).toEqual([...expectedSections, 'signatures']);
  });

  it('accepts "no injury" in place of a body point', async () => {
    const incidentId = await startIncident(school, {
      ...MINOR_FALL,
      injuries: { ...MINOR_FALL.injuries, hasNoInjury: true },
    });
    await signIncident(school, incidentId);

    expect((await submitIncident(incidentId)).body.status).toBe('submitted');
  });

  it('deletes the body points that "no injury" hides', async () => {
    const incidentId = await createSubmittedIncident(school, {
      injuries: { ...MINOR_FALL.injuries, hasNoInjury: true },
    });

    expect((await readIncident(incidentId)).bodyPoints).toEqual([]);
  });

  it('deletes an answer that another answer hides', async () => {
    const incidentId = await createSubmittedIncident(school, {
      firstAid: { firstAidStatus: 'none_needed', medicine: 'Paracetamol' },
    });

    expect((await readIncident(incidentId)).sections.firstAid).toEqual({ firstAidStatus: 'none_needed' });
  });
});

describe('editing', () => {
  it.each([
    [{ sections: { classification: { severity: 'dire' } } }, 'sections.classification.severity', 'invalid'],
    [{ sections: { timeAndLocation: { date: '2027-03-03' } } }, 'sections.timeAndLocation.date', 'date_in_future'],
    [{ sections: { description: { account: 'a'.repeat(4001) } } }, 'sections.description.account', 'too_long'],
    [{ sections: { description: { colour: 'red' } } }, 'sections.description', 'invalid'],
    [{ bodyPoints: [{ ...KNEE_POINT, x: 1.2 }] }, 'bodyPoints.0.x', 'invalid'],
    [{ bodyPoints: [{ ...KNEE_POINT, bodyPart: 'upper_back' }] }, 'bodyPoints.0.bodyPart', 'invalid'],
  ])('names the invalid field (%#)', async (changes, path, code) => {
    const response = await editIncident(await startIncident(school), changes);

    expect(response.body.details.fields).toEqual([{ path, code }]);
  });

  it('stores text that ends in half an emoji', async () => {
    const incidentId = await startIncident(school, { description: { account: 'Fell \ud83d' } });

    expect((await readIncident(incidentId)).sections.description.account).toBe('Fell \uFFFD');
  });

  it('is refused after submission', async () => {
    expect(formatError(await editIncident(await createSubmittedIncident(school), { bodyPoints: [] }))).toBe(
      '409 REPORT_READ_ONLY',
    );
  });

  it('is refused for another teacher', async () => {
    const colleague = await createUser(school.principal);

    const response = await colleague.patch(`/incidents/${await createFilledIncident(school)}`, { bodyPoints: [] });

    expect(formatError(response)).toBe('403 FORBIDDEN');
  });
});

describe('signatures', () => {
  it('are cleared by an edit', async () => {
    const incidentId = await createSignedIncident(school);

    await editIncident(incidentId, { sections: { description: { account: 'Was pushed.' } } });

    expect((await readIncident(incidentId)).signatures).toEqual([]);
  });

  it('survive a write that changes nothing', async () => {
    const incidentId = await createSignedIncident(school);

    await editIncident(incidentId, { sections: MINOR_FALL, bodyPoints: [KNEE_POINT] });

    expect((await readIncident(incidentId)).signatures).toHaveLength(2);
  });

  it('are cleared by a return, which leaves a draft with the reason', async () => {
    const incidentId = await createSubmittedIncident(school);

    await school.principal.post(`/incidents/${incidentId}/return`, { reason: 'Add the activity.' });

    expect(await readIncident(incidentId)).toMatchObject({
      status: 'draft',
      returnReason: 'Add the activity.',
      signatures: [],
    });
  });

  it('are never dated in the future', async () => {
    const incidentId = await startIncident(school);
    const mediaId = await uploadSignature(school.teacher, school.childId);

    await school.teacher.put(`/incidents/${incidentId}/signatures/teacher`, {
      mediaId,
      signedAt: '2030-01-01T00:00:00Z',
    });

    expect((await readIncident(incidentId)).signatures[0].signedAt).toMatch(/^2027-03-02T06:0/);
  });

  it('cannot be given by a witness who is not named', async () => {
    const incidentId = await startIncident(school);
    const mediaId = await uploadSignature(school.teacher, school.childId);

    const response = await school.teacher.put(`/incidents/${incidentId}/signatures/witness`, { mediaId });

    expect(response.body.details.missingSections).toEqual(['witnesses']);
  });

  it('cannot be blank', async () => {
    expect(formatError(await sendPhoto(school.teacher, school.childId, 'signature'))).toBe('400 SIGNATURE_BLANK');
  });

  it('cannot be copied from another incident', async () => {
    const [{ mediaId }] = (await readIncident(await createSignedIncident(school))).signatures;

    const response = await school.teacher.put(`/incidents/${await startIncident(school)}/signatures/teacher`, {
      mediaId,
    });

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });
});

describe('evidence', () => {
  it('is hidden from the parent before approval', async () => {
    const { url } = await attachEvidence(school, await createFilledIncident(school));

    expect((await school.parent.get(url)).status).toBe(404);
  });

  it('cannot be another child’s photo', async () => {
    const otherChildId = await createChild(school.principal, school.classId);
    const { id } = await uploadPhoto(school.teacher, otherChildId, 'incident_photo');

    const response = await editIncident(await startIncident(school), { photos: [{ mediaId: id, caption: '' }] });

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });

  it('is deleted with its draft', async () => {
    const incidentId = await startIncident(school);
    const { url } = await attachEvidence(school, incidentId);

    await school.teacher.delete(`/incidents/${incidentId}`);

    expect((await school.teacher.get(url)).status).toBe(404);
  });
});
