import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { BodyPoint, IncidentSections } from '../../src/db/tables/incidents.ts';
import type { CurrentUser } from '../../src/http/authentication.ts';
import { parseSchoolDateTime } from '../../src/lib/school-time.ts';
import { acknowledgeIncident } from '../../src/modules/incidents/acknowledgement-service.ts';
import { incidentReportDefinition } from '../../src/modules/incidents/report-definition.ts';
import type { IncidentStage } from '../../src/modules/incidents/schemas.ts';
import { createIncident, signIncident, updateIncident } from '../../src/modules/incidents/service.ts';
import { uploadMedia } from '../../src/modules/media/service.ts';
import { markNotificationsRead } from '../../src/modules/notifications/service.ts';
import { approveReport, submitReport } from '../../src/modules/reports/workflow.ts';
import type { DevDependencies } from '../dependencies.ts';
import { type DemoChild, getDemoChild, getPastWeekday } from './lookups.ts';
import { renderSignature, renderSlidePicture } from './pictures.ts';
import type { SeededSchool } from './school.ts';

const WITNESS_NAME = 'Fatima Adams';

const EVENTS = {
  fall: {
    location: 'playground',
    account: 'Tripped at the foot of the slide and landed on one knee and hand. Cried briefly, then played again.',
    bodyPoints: [
      { view: 'front', x: 0.4, y: 0.74, bodyPart: 'right_knee', note: 'Graze, about 2 cm' },
      { view: 'front', x: 0.885, y: 0.545, bodyPart: 'left_hand', note: 'Redness on the palm' },
    ],
  },
  bite: {
    location: 'classroom',
    account: 'Was bitten by another child while both reached for the same toy. The skin was not broken.',
    bodyPoints: [{ view: 'front', x: 0.8, y: 0.45, bodyPart: 'left_forearm', note: 'Tooth marks' }],
  },
  cut: {
    location: 'eating_area',
    account: 'Cut a finger on the cracked lid of a lunch box. The bleeding stopped after pressure.',
    bodyPoints: [{ view: 'back', x: 0.885, y: 0.55, bodyPart: 'right_hand', note: 'Cut, 1 cm' }],
  },
} satisfies Record<string, { location: string; account: string; bodyPoints: BodyPoint[] }>;

interface IncidentSeed {
  firstName: string;
  weekdaysAgo: number;
  time: string;
  type: keyof typeof EVENTS;
  stage: IncidentStage;
}

const INCIDENT_SEEDS: IncidentSeed[] = [
  { firstName: 'Thabo', weekdaysAgo: 24, time: '10:40', type: 'fall', stage: 'acknowledged' },
  { firstName: 'Wian', weekdaysAgo: 4, time: '08:35', type: 'bite', stage: 'acknowledged' },
  { firstName: 'Kagiso', weekdaysAgo: 3, time: '12:10', type: 'cut', stage: 'acknowledged' },
  { firstName: 'Carli', weekdaysAgo: 1, time: '10:15', type: 'fall', stage: 'unsigned' },
  { firstName: 'Ben', weekdaysAgo: 1, time: '11:20', type: 'fall', stage: 'submitted' },
  { firstName: 'Dylan', weekdaysAgo: 1, time: '15:30', type: 'fall', stage: 'draft' },
];

function buildSections({ time, type }: IncidentSeed, date: string, { teacher, guardian }: DemoChild): IncidentSections {
  const needsDoctor = type === 'cut';
  return {
    timeAndLocation: { date, time, location: EVENTS[type].location },
    classification: { type, severity: needsDoctor ? 'medical_care' : 'minor', isAbuseSuspected: false },
    description: { account: EVENTS[type].account },
    injuries: { hasHeadKnock: false, hasLostConsciousness: false },
    supervision: { responsibleAdult: teacher.name, adultCount: 2, childCount: 18 },
    witnesses: { witnessName: WITNESS_NAME, role: 'teacher', observation: 'saw_event' },
    firstAid: { firstAidStatus: 'given', treatments: ['cleaned', 'plaster'], givenBy: teacher.name, time },
    guardianNotification: {
      guardianStatus: 'informed',
      guardianName: guardian.name,
      informedBy: teacher.name,
      method: 'phone',
      date,
      time,
    },
    ...(needsDoctor && {
      medicalCare: { provider: 'Community clinic', hasAmbulance: false, outcome: 'Closed with wound strips.' },
      correctiveActions: { action: 'Check lunch boxes for cracks every Monday.', responsiblePerson: teacher.name },
    }),
  };
}

async function seedDraft(
  dependencies: DevDependencies,
  seed: IncidentSeed,
  date: string,
  demoChild: DemoChild,
): Promise<string> {
  const { teacher } = demoChild;
  const childId = demoChild.child.id;
  const sections = {
    ...buildSections(seed, date, demoChild),
    ...(seed.stage === 'draft' && { guardianNotification: {} }),
  };
  const { id } = await createIncident(dependencies, teacher, { clientId: randomUUID(), childId, sections });
  const photo =
    seed.type === 'fall' &&
    (await uploadMedia(dependencies, teacher, { purpose: 'incident_photo', childId }, await renderSlidePicture()));
  await updateIncident(dependencies, teacher, id, {
    bodyPoints: EVENTS[seed.type].bodyPoints,
    photos: photo ? [{ mediaId: photo.id, caption: 'The foot of the slide' }] : [],
  });
  return id;
}

/** Takes one incident through the real workflow as far as its stage. */
async function seedIncident(
  dependencies: DevDependencies,
  school: SeededSchool,
  seed: IncidentSeed,
  date: string,
): Promise<void> {
  const demoChild = getDemoChild(school, seed.firstName);
  const { child, teacher, guardian } = demoChild;
  const uploadSignature = async (uploader: CurrentUser, name = uploader.name): Promise<string> =>
    (
      await uploadMedia(
        dependencies,
        uploader,
        { purpose: 'signature', childId: child.id },
        await renderSignature(name),
      )
    ).id;

  const reportId = await seedDraft(dependencies, seed, date, demoChild);
  await signIncident(
    dependencies,
    teacher,
    { reportId, signer: 'teacher' },
    { mediaId: await uploadSignature(teacher) },
  );
  if (seed.stage === 'draft') return;

  const mediaId = await uploadSignature(teacher, WITNESS_NAME);
  await signIncident(dependencies, teacher, { reportId, signer: 'witness' }, { mediaId });
  await submitReport(dependencies, teacher, incidentReportDefinition, reportId, {});
  if (seed.stage === 'submitted') return;

  await markNotificationsRead(dependencies, school.principal, { refId: reportId });
  await approveReport(dependencies, school.principal, incidentReportDefinition, reportId);
  if (seed.stage === 'acknowledged')
    await acknowledgeIncident(dependencies, guardian, reportId, await uploadSignature(guardian));
}

export async function seedIncidents(dependencies: DevDependencies, school: SeededSchool, now: Date): Promise<void> {
  for (const seed of INCIDENT_SEEDS) {
    const date = getPastWeekday(now, seed.weekdaysAgo);
    dependencies.clock.setTime(addMinutes(parseSchoolDateTime(date, seed.time), 20));
    await seedIncident(dependencies, school, seed, date);
  }
}
