import type { AgeBand, Language } from '../../src/lib/enums.ts';

export const DEMO_PASSWORD = 'dassie-demo';
export const PRINCIPAL_EMAIL = 'principal@example.com';

/** The guardian of the children with this surname is the demo parent. */
export const DEMO_FAMILY = { lastName: 'Botha', name: 'Marli Botha', email: 'parent@example.com' };

export interface DemoClass {
  name: string;
  ageBand: AgeBand;
  minimumAgeMonths: number;
  teachers: { name: string; email: string; language: Language }[];
  childNames: string[];
}

export const DEMO_CLASSES: DemoClass[] = [
  {
    name: 'Ladybirds',
    ageBand: '0-18m',
    minimumAgeMonths: 6,
    teachers: [
      { name: 'Thandi Mokoena', email: 'thandi@example.com', language: 'en' },
      { name: 'Fatima Adams', email: 'fatima@example.com', language: 'en' },
    ],
    childNames:
      'Zoë Botha, Sipho Nkosi, Leah Jacobs, Ava Pillay, Lwazi Zulu, Ruan Nel, Naledi Molefe, Yusuf Davids'.split(', '),
  },
  {
    name: 'Tortoises',
    ageBand: '18-36m',
    minimumAgeMonths: 21,
    teachers: [{ name: 'Elna Venter', email: 'elna@example.com', language: 'af' }],
    childNames:
      'Anika Steyn, Bandile Khumalo, Caleb Petersen, Dineo Mahlangu, Ethan Williams, Karabo Sithole, Lize du Toit, Mihlali Mbeki, Riya Naidoo, Wian Smit'.split(
        ', ',
      ),
  },
  {
    name: 'Meerkats',
    ageBand: '3-4y',
    minimumAgeMonths: 37,
    teachers: [{ name: 'Lerato Sithebe', email: 'lerato@example.com', language: 'en' }],
    childNames:
      'Amahle Zulu, Ben Naidoo, Daniël Smit, Emma Fourie, Imaan Davids, Jayden Booysen, Kabelo Molefe, Khanya Ndlovu, Liam O’Neill, Lindiwe Khumalo, Mia du Toit, Neo Sithole, Olwethu Mbeki, Palesa Tau, Rendani Nemaṱanda, Sarah Petersen, Thabo Radebe, Tiaan Kruger, Zara Patel'.split(
        ', ',
      ),
  },
  {
    name: 'Sunbirds',
    ageBand: 'grade_r',
    minimumAgeMonths: 61,
    teachers: [{ name: 'Pieter Marais', email: 'teacher@example.com', language: 'en' }],
    childNames:
      'Aaliyah Isaacs, André Fourie, Ayanda Nkosi, Bongani Radebe, Carli Botha, Chloë Jacobs, Dylan Williams, Enzokuhle Ndlovu, Hanno Steyn, Isabella Ferreira, Jana Kruger, Kagiso Tau, Kiara Pillay, Lesedi Mahlangu, Luca Booysen, Marné Nel, Mpho Maseko, Nadia Patel, Owen O’Neill, Refilwe Modise, Siya Dube, Tumi Baloyi, Xander van der Merwe'.split(
        ', ',
      ),
  },
];

export const AFRIKAANS_SURNAMES = [
  'Booysen',
  'Botha',
  'du Toit',
  'Fourie',
  'Kruger',
  'Nel',
  'Smit',
  'Steyn',
  'van der Merwe',
];

export const GUARDIAN_FIRST_NAMES = [
  'Nomsa',
  'Priya',
  'Karen',
  'Zanele',
  'Michelle',
  'Lindi',
  'Aisha',
  'Annelie',
  'Grace',
];

export const ALLERGIES: Record<string, string> = {
  'Ben Naidoo': 'Peanuts. Adrenaline pen is in the class first-aid box.',
  'Lwazi Zulu': 'Cow’s milk',
  'Jana Kruger': 'Bee stings',
  'Dineo Mahlangu': 'Egg',
};
