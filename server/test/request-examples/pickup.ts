import { uploadPhoto } from '../support/photos.ts';
import { addContact, addPerson, buildContact, buildPerson, collectChild } from '../support/pickup.ts';
import { startKiosk } from '../support/staff.ts';

async function createPersonRequest(school) {
  return { caller: school.parent, params: { personId: (await addPerson(school)).id } };
}

async function createKioskPickupRequest(school) {
  const photo = await uploadPhoto(school.parent, school.childId, 'pickup_photo');
  const pickup = await collectChild(school, { photoMediaId: photo.id });
  return { caller: await startKiosk(school.principal), params: { pickupId: pickup.id } };
}

async function createContactRequest({ parent, childId }) {
  return { caller: parent, params: { contactId: (await addContact(parent, childId)).id } };
}

export default {
  listPickupPeople: ({ childId }) => ({ params: { childId } }),
  createPickupPerson: ({ childId, parent }) => ({ caller: parent, params: { childId }, body: buildPerson() }),
  getPickupPersonRecord: createPersonRequest,
  updatePickupPerson: async (school) => ({ ...(await createPersonRequest(school)), body: { isActive: false } }),
  replacePickupCode: createPersonRequest,
  getPickupCodeImage: createPersonRequest,

  getPickupLog: async (school) => {
    await collectChild(school);
    return {};
  },
  scanPickupCode: async (school) => ({ body: { qrToken: (await addPerson(school)).qrToken } }),
  logPickupByLookup: async (school) => ({ body: { personId: (await addPerson(school)).id } }),
  voidPickup: async (school) => ({ params: { pickupId: (await collectChild(school)).id } }),
  scanPickupCodeAtKiosk: async (school) => ({
    caller: await startKiosk(school.principal),
    body: { qrToken: (await addPerson(school)).qrToken },
  }),
  voidPickupAtKiosk: createKioskPickupRequest,
  getPickupPhoto: createKioskPickupRequest,

  listEmergencyProfiles: () => ({}),
  getEmergencyProfile: ({ childId }) => ({ params: { childId } }),
  updateEmergencyDetails: ({ childId, parent }) => ({
    caller: parent,
    params: { childId },
    body: { allergies: 'Egg' },
  }),
  createEmergencyContact: ({ childId, parent }) => ({ caller: parent, params: { childId }, body: buildContact() }),
  updateEmergencyContact: async (school) => ({ ...(await createContactRequest(school)), body: buildContact() }),
  deleteEmergencyContact: createContactRequest,
  // A note would remain on the benchmark's child, and change the result of later scans.
  setCustodyNote: ({ childId }) => ({ params: { childId }, body: { text: '' } }),
  exportEmergencyList: ({ classId }) => ({ params: { classId } }),
};
