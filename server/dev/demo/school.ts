import { hash } from '@node-rs/argon2';
import sharp from 'sharp';

import type { Dependencies } from '../../src/dependencies.ts';
import type { CurrentUser } from '../../src/http/authentication.ts';
import { groupBy } from '../../src/lib/group-by.ts';
import { addDaysToDate, getSchoolDate, getYearOfDate } from '../../src/lib/school-time.ts';
import { insertUser } from '../../src/modules/accounts/queries.ts';
import type { Child } from '../../src/modules/children/queries.ts';
import { createChild } from '../../src/modules/children/service.ts';
import { createClass } from '../../src/modules/classes/service.ts';
import { linkGuardian } from '../../src/modules/guardians/service.ts';
import { uploadMedia } from '../../src/modules/media/service.ts';
import { updateSchoolRow } from '../../src/modules/schools/queries.ts';
import { createSchool } from '../../src/modules/schools/service.ts';
import {
  AFRIKAANS_SURNAMES,
  ALLERGIES,
  DEMO_FAMILY,
  DEMO_PASSWORD,
  type DemoClass,
  GUARDIAN_FIRST_NAMES,
  PRINCIPAL_EMAIL,
} from './people.ts';

export interface SeededClass {
  id: string;
  teachers: CurrentUser[];
  children: Child[];
}

export interface SeededSchool {
  principal: CurrentUser;
  classes: SeededClass[];
  families: { guardian: CurrentUser; children: Child[] }[];
}

type Profile = Pick<CurrentUser, 'role' | 'name' | 'email' | 'language'> &
  Partial<Pick<CurrentUser, 'classId' | 'phone'>>;

const DAYS_PER_MONTH = 30.5;

function renderLogo(): Promise<Buffer> {
  const petals = Array.from(
    { length: 12 },
    (_petal, index) => `<ellipse cy="-62" rx="16" ry="34" transform="rotate(${index * 30})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200" fill="#FFC64A">${petals.join('')}<circle r="38" fill="#7E5532"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function seedPrincipal(dependencies: Dependencies): Promise<CurrentUser> {
  const school = await createSchool(dependencies, 'Sunflower Preschool');
  const base = { school, passwordHash: await hash(DEMO_PASSWORD) };
  const principal = await seedUser(dependencies, base, {
    role: 'principal',
    name: 'Anele Dlamini',
    email: PRINCIPAL_EMAIL,
    language: 'en',
  });
  await uploadMedia(dependencies, principal, { purpose: 'logo' }, await renderLogo());
  return {
    ...principal,
    school: await updateSchoolRow(dependencies.database, school.id, { plan: 'professional', babyAddon: true }),
  };
}

export async function seedUser(
  { database, clock }: Dependencies,
  { school, passwordHash }: Pick<CurrentUser, 'school' | 'passwordHash'>,
  profile: Profile,
): Promise<CurrentUser> {
  const user = await insertUser(database, {
    ...profile,
    schoolId: school.id,
    status: 'active',
    passwordHash,
    createdAt: clock.getTime(),
  });
  return { ...user, school };
}

async function seedClass(
  dependencies: Dependencies,
  principal: CurrentUser,
  demoClass: DemoClass,
  today: string,
): Promise<SeededClass> {
  const { name, ageBand, minimumAgeMonths } = demoClass;
  const { id } = await createClass(dependencies, principal, {
    name,
    ageBand,
    isBaby: minimumAgeMonths < 18,
    year: getYearOfDate(today),
  });
  const seededClass: SeededClass = { id, teachers: [], children: [] };
  for (const teacher of demoClass.teachers) {
    seededClass.teachers.push(await seedUser(dependencies, principal, { ...teacher, role: 'teacher', classId: id }));
  }
  for (const [index, childName] of demoClass.childNames.entries()) {
    const [firstName = '', ...surnameParts] = childName.split(' ');
    const lastName = surnameParts.join(' ');
    const ageDays = Math.round(minimumAgeMonths * DAYS_PER_MONTH) + ((index * 47) % 320);
    const child = await createChild(dependencies, principal, {
      classId: id,
      firstName,
      lastName,
      dateOfBirth: addDaysToDate(today, -ageDays),
      language: AFRIKAANS_SURNAMES.includes(lastName) ? 'af' : 'en',
      allergies: ALLERGIES[childName],
    });
    seededClass.children.push(child);
  }
  return seededClass;
}

/** Children with the same surname are siblings. */
async function seedFamilies(
  dependencies: Dependencies,
  principal: CurrentUser,
  allChildren: Child[],
): Promise<SeededSchool['families']> {
  const families: SeededSchool['families'] = [];
  for (const [lastName, children] of groupBy(allChildren, (child) => child.lastName)) {
    const index = families.length;
    const { name, email } =
      lastName === DEMO_FAMILY.lastName
        ? DEMO_FAMILY
        : {
            name: [GUARDIAN_FIRST_NAMES[index % GUARDIAN_FIRST_NAMES.length], lastName].join(' '),
            email: `parent${index}@example.com`,
          };
    const language = AFRIKAANS_SURNAMES.includes(lastName) ? 'af' : 'en';
    const guardian = await seedUser(dependencies, principal, {
      role: 'parent',
      name,
      email,
      language,
      phone: `+2782555${1000 + index}`,
    });
    await linkGuardian(
      dependencies,
      principal,
      guardian,
      children.map((child) => child.id),
      'mother',
    );
    families.push({ guardian, children });
  }
  return families;
}

/** Creates the school at the clock's time. Ages and the classes' year are relative to `now`. */
export async function seedSchool(
  dependencies: Dependencies,
  demoClasses: DemoClass[],
  now: Date,
): Promise<SeededSchool> {
  const principal = await seedPrincipal(dependencies);
  const classes: SeededClass[] = [];
  for (const demoClass of demoClasses)
    classes.push(await seedClass(dependencies, principal, demoClass, getSchoolDate(now)));
  const families = await seedFamilies(
    dependencies,
    principal,
    classes.flatMap((seededClass) => seededClass.children),
  );
  return { principal, classes, families };
}
