import { createContact } from '../../src/modules/emergency/contact-service.ts';
import type { EmergencyChanges, NewContact } from '../../src/modules/emergency/schemas.ts';
import { setCustodyNote, updateEmergencyDetails } from '../../src/modules/emergency/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import { getDemoChild } from './lookups.ts';
import type { SeededSchool } from './school.ts';

const DOCTOR = { doctorName: 'Dr Farah Khan', doctorPhone: '+27215550100' };
const GRANDMOTHER: NewContact = { name: 'Hester Botha', relation: 'grandparent', phone: '+27835550101' };
const CUSTODY_NOTE = 'Court order on file: Ben’s father collects him on Fridays only.';

const RECORDS: Record<string, { details: EmergencyChanges; contact: NewContact }> = {
  Carli: {
    details: {
      ...DOCTOR,
      conditions: 'Mild asthma. Her pump is in her bag.',
      medicalAid: 'Bonitas 4410 2286',
      idNumber: 'A09152277',
    },
    contact: GRANDMOTHER,
  },
  Zoë: { details: { ...DOCTOR, medicalAid: 'Bonitas 4410 2286' }, contact: GRANDMOTHER },
  Ben: {
    details: { ...DOCTOR, medicalAid: 'Discovery 7730 1954' },
    contact: { name: 'Kavitha Govender', relation: 'aunt_or_uncle', phone: '+27835550105' },
  },
  Amahle: {
    details: { conditions: 'Eczema. No soap on her arms.' },
    contact: { name: 'Thoko Zulu', relation: 'grandparent', phone: '+27835550104' },
  },
};

export async function seedEmergencyDetails(dependencies: DevDependencies, school: SeededSchool): Promise<void> {
  for (const [firstName, { details, contact }] of Object.entries(RECORDS)) {
    const { child, guardian } = getDemoChild(school, firstName);
    await updateEmergencyDetails(dependencies, guardian, child.id, details);
    await createContact(dependencies, guardian, child.id, contact);
  }
  await setCustodyNote(dependencies, school.principal, getDemoChild(school, 'Ben').child.id, CUSTODY_NOTE);
}
