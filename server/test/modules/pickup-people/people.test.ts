import zxing from '@zxing/library';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { deleteUnattachedPickupPhotos } from '../../../src/modules/pickup-people/photos.ts';
import { formatError, readBody } from '../../support/api-client.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { addPerson, ID_NUMBER, listPeople, scanCode, sendPerson, setActive } from '../../support/pickup.ts';
import { createParent, createTestSchool } from '../../support/school.ts';
import { clock, dependencies } from '../../support/server.ts';

let school;

beforeEach(async () => {
  school = await createTestSchool();
});

function createSecondGuardian() {
  return createParent(school.principal, [school.childId], { name: 'Johan Botha' });
}

describe('adding', () => {
  it('needs only a name, also on Standard', async () => {
    await readBody(school.principal.patch('/school', { plan: 'standard' }));

    const person = await readBody(school.parent.post(`/children/${school.childId}/pickup-people`, { name: 'Nomsa' }));

    expect((await scanCode(school, person)).isAuthorised).toBe(true);
  });

  it('gives a principal the code of a person whom the school added', async () => {
    const person = await readBody(sendPerson(school.principal, school.childId));

    expect((await scanCode(school, person)).isAuthorised).toBe(true);
  });

  it('refuses a teacher who is not a guardian', async () => {
    expect(formatError(await sendPerson(school.teacher, school.childId))).toBe('403 FORBIDDEN');
  });

  it('refuses an archived child', async () => {
    await readBody(school.principal.patch(`/children/${school.childId}`, { status: 'archived' }));

    expect(formatError(await sendPerson(school.parent, school.childId))).toBe('409 CHILD_ARCHIVED');
  });

  it('names each invalid field', async () => {
    const response = await sendPerson(school.parent, school.childId, { phone: '082', idNumber: '2203155123085' });

    expect(response.body.details.fields).toEqual([
      { path: 'phone', code: 'invalid_phone' },
      { path: 'idNumber', code: 'invalid_id_number' },
    ]);
  });
});

describe('visibility', () => {
  it('shows the ID number only to the guardian who added the person', async () => {
    const path = `/pickup-people/${(await addPerson(school, { idNumber: ID_NUMBER })).id}`;
    const readers = [school.parent, await createSecondGuardian(), school.principal];

    const responses = await Promise.all(readers.map((reader) => reader.get(path)));

    expect(responses.map(({ body }) => body.idNumber ?? body.code)).toEqual([ID_NUMBER, 'FORBIDDEN', 'FORBIDDEN']);
  });

  it('keeps the ID number out of the list', async () => {
    await addPerson(school, { idNumber: ID_NUMBER });

    expect(JSON.stringify(await listPeople(school.parent, school.childId))).not.toContain(ID_NUMBER);
  });

  it('shows another guardian the name alone', async () => {
    const { id } = await addPerson(school);

    const people = await listPeople(await createSecondGuardian(), school.childId);

    expect(people.find((person) => person.id === id)).toMatchObject({
      name: 'Nomsa Zulu',
      relation: null,
      phone: null,
      qrToken: null,
      allowedActions: [],
    });
  });

  it('shows staff the details without the code', async () => {
    await addPerson(school);

    expect(await listPeople(school.principal, school.childId)).toMatchObject([
      { name: 'Marli Botha', isGuardian: true, qrToken: null },
      { name: 'Nomsa Zulu', phone: '+27821234567', addedByName: 'Marli Botha', qrToken: null },
    ]);
  });

  it('hides a deactivated person from another guardian', async () => {
    await readBody(setActive(school.parent, await addPerson(school), false));

    const people = await listPeople(await createSecondGuardian(), school.childId);

    expect(people.map((person) => person.name)).toEqual(['Johan Botha', 'Marli Botha']);
  });
});

describe('deactivating', () => {
  it('refuses another guardian and a teacher', async () => {
    const person = await addPerson(school);

    expect(formatError(await setActive(await createSecondGuardian(), person, false))).toBe('403 FORBIDDEN');
    expect(formatError(await setActive(school.teacher, person, false))).toBe('403 FORBIDDEN');
  });

  it('can be repeated', async () => {
    const person = await addPerson(school);
    await readBody(setActive(school.parent, person, false));

    expect((await readBody(setActive(school.parent, person, false))).isActive).toBe(false);
  });

  it('is undone by the guardian, with the same code', async () => {
    const person = await addPerson(school);
    await readBody(setActive(school.parent, person, false));

    await readBody(setActive(school.parent, person, true));

    expect((await scanCode(school, person)).isAuthorised).toBe(true);
  });

  it.each([
    ['principal', 'parent'],
    ['parent', 'principal'],
  ])('by a %s cannot be undone by a %s', async (firstRole, secondRole) => {
    const person = await addPerson(school);
    await readBody(setActive(school[firstRole], person, false));

    expect(formatError(await setActive(school[secondRole], person, true))).toBe('403 FORBIDDEN');
  });
});

describe('code', () => {
  async function decodeQrCode(image) {
    const { BinaryBitmap, HybridBinarizer, QRCodeReader, RGBLuminanceSource } = zxing;
    const { width } = await sharp(image).metadata();
    const pixels = await sharp(image)
      .extract({ left: 0, top: 0, width, height: width })
      .removeAlpha()
      .greyscale()
      .raw()
      .toBuffer();
    const source = new RGBLuminanceSource(new Uint8ClampedArray(pixels), width, width);
    const hints = new Map([[zxing.DecodeHintType.PURE_BARCODE, true]]);
    return new QRCodeReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
  }

  it('stops working once it is replaced', async () => {
    const person = await addPerson(school);

    const replacement = await readBody(school.parent.post(`/pickup-people/${person.id}/replace-code`));

    expect((await scanCode(school, person)).isAuthorised).toBe(false);
    expect((await scanCode(school, replacement)).isAuthorised).toBe(true);
  });

  it.each(['Nomsa Zulu', `<b>Ouma & ŉ 👵 ${'W'.repeat(80)}`])(
    'has an image that decodes to the token for name=%s',
    async (name) => {
      const person = await addPerson(school, { name });

      const image = await readBody(school.parent.get(`/pickup-people/${person.id}/code-image`));

      expect(await decodeQrCode(image)).toBe(person.qrToken);
    },
  );

  it.each([
    ['get', 'code-image'],
    ['post', 'replace-code'],
  ])('refuses another guardian %s %s', async (method, action) => {
    const { id } = await addPerson(school);
    const secondGuardian = await createSecondGuardian();

    expect(formatError(await secondGuardian[method](`/pickup-people/${id}/${action}`))).toBe('403 FORBIDDEN');
  });
});

describe('photo', () => {
  let photo;

  beforeEach(async () => {
    photo = await uploadPhoto(school.parent, school.childId, 'pickup_photo');
  });

  it('is readable by staff and its owner, and not by another guardian', async () => {
    const { photoUrl } = await addPerson(school, { photoMediaId: photo.id });
    const readers = [school.teacher, school.parent, await createSecondGuardian()];

    const responses = await Promise.all(readers.map((reader) => reader.get(photoUrl)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 404]);
  });

  it('cannot be attached by someone who did not upload it', async () => {
    const response = await sendPerson(await createSecondGuardian(), school.childId, { photoMediaId: photo.id });

    expect(formatError(response)).toBe('404 NOT_FOUND');
  });

  it('cannot be attached to a second person', async () => {
    await addPerson(school, { photoMediaId: photo.id });

    expect(formatError(await sendPerson(school.parent, school.childId, { photoMediaId: photo.id }))).toBe(
      '404 NOT_FOUND',
    );
  });

  it('is deleted when it is removed', async () => {
    const { id } = await addPerson(school, { photoMediaId: photo.id });

    await readBody(school.parent.patch(`/pickup-people/${id}`, { photoMediaId: null }));

    expect((await school.parent.get(photo.url)).status).toBe(404);
  });

  it('is deleted after a day unless a person has it', async () => {
    const unattachedPhoto = await uploadPhoto(school.parent, school.childId, 'pickup_photo');
    await addPerson(school, { photoMediaId: photo.id });
    clock.setTime('2027-03-03T08:30:00+02:00');

    await deleteUnattachedPickupPhotos(dependencies);

    expect((await school.parent.get(unattachedPhoto.url)).status).toBe(404);
    expect((await school.parent.get(photo.url)).status).toBe(200);
  });
});
