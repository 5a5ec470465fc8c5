import { z } from 'zod';

import type { Database } from '../../db/connection.ts';
import { AGE_BANDS } from '../../lib/enums.ts';
import { buildBundledId, readDataFile } from '../skills/data-files.ts';
import { SKILL_LIBRARY } from '../skills/library.ts';
import { upsertTemplates } from './queries.ts';

const templateRowSchema = z.object({
  number: z.coerce.number().int(),
  framework: z.string(),
  bracketOrSubject: z.string(),
  ageBand: z.enum(AGE_BANDS),
  nameEn: z.string(),
  nameAf: z.string(),
});

/** A built-in template holds all the skills of one bracket or subject. */
export async function loadBuiltInTemplates(database: Database): Promise<void> {
  const rows = readDataFile('templates.psv', templateRowSchema).map(
    ({ number, framework, bracketOrSubject, ...template }) => ({
      ...template,
      id: buildBundledId(number),
      schoolId: null,
      skillIds: SKILL_LIBRARY.filter(
        (skill) => skill.framework === framework && skill.bracketOrSubject === bracketOrSubject,
      ).map((skill) => skill.id),
    }),
  );
  await upsertTemplates(database, rows);
}
