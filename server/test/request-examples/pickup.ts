import { addContact, addPerson, buildContact, buildPerson, collectChild } from '../support/pickup.ts';

async function createPersonRequest(school) {
  return { caller: school.parent, params: { personId: (await addPerson(school)).id } };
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
