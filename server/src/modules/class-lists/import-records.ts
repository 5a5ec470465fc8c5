import { randomUUID } from 'node:crypto';

import { groupBy } from '../../lib/group-by.ts';
import { isBabyAgeBand } from '../classes/school-year.ts';
import { getChildKey, type ImportContext, type ImportPlan, indexClassesByName } from './import-plan.ts';
import type { ImportRecords } from './queries.ts';
import { getComparisonKey } from './text.ts';

/** Builds the table rows of `plan`. Ids are assigned here, so that each table needs one insert. */
export function buildImportRecords(plan: ImportPlan, context: ImportContext, createdAt: Date): ImportRecords {
  const schoolId = context.school.id;
  const classes = plan.newClasses.map((newClass) => ({
    ...newClass,
    id: randomUUID(),
    schoolId,
    isBaby: isBabyAgeBand(newClass.ageBand),
    isArchived: false,
  }));
  const records: ImportRecords = { classes, children: [], users: [], guardianLinks: [] };
  const classesByName = indexClassesByName([...context.openClasses, ...classes]);
  const userIdsByEmail = new Map(context.accounts.map(({ email, id }) => [email, id]));
  const rowsByStatus = groupBy(plan.rows, (row) => row.status);
  const repeatedRowsByChild = groupBy(rowsByStatus.get('repeated') ?? [], getChildKey);

  for (const row of rowsByStatus.get('new') ?? []) {
    const { dateOfBirth, language } = row;
    const classId = classesByName.get(getComparisonKey(row.className))?.id;
    if (!classId || !dateOfBirth) throw new Error(`rowNumber=${row.rowNumber} has no classId or dateOfBirth`);
    const childId = randomUUID();
    records.children.push({ ...row, id: childId, schoolId, classId, dateOfBirth, status: 'active', createdAt });

    const childRows = [row, ...(repeatedRowsByChild.get(getChildKey(row)) ?? [])];
    const guardianIds = new Set<string>();
    for (const guardian of childRows.flatMap(({ guardians }) => guardians)) {
      const id = userIdsByEmail.get(guardian.email) ?? randomUUID();
      if (!userIdsByEmail.has(guardian.email)) {
        userIdsByEmail.set(guardian.email, id);
        records.users.push({ ...guardian, id, schoolId, role: 'parent', status: 'invited', language, createdAt });
      }
      guardianIds.add(id);
    }
    for (const userId of guardianIds) records.guardianLinks.push({ schoolId, childId, userId, relation: 'guardian' });
  }
  return records;
}
