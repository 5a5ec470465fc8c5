import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import { z } from 'zod';

import type { Database } from '../../db/connection.ts';
import type { SkillRow } from '../../db/tables/skills.ts';
import { FRAMEWORKS } from '../../lib/enums.ts';
import { buildBundledId, readDataFile, SKILL_DATA_DIRECTORY } from './data-files.ts';
import { upsertSkills } from './queries.ts';

const skillRowSchema = z.object({
  number: z.coerce.number().int(),
  area: z.string(),
  textEn: z.string(),
  textAf: z.string(),
});

/** Reads every `<framework>/<bracketOrSubject>.psv`. Skills keep their order within a file. */
function readSkillLibrary(): SkillRow[] {
  const paths = readdirSync(SKILL_DATA_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (path) => path.endsWith('.psv') && dirname(path) !== '.',
  );
  return paths.flatMap((path) => {
    const group = { framework: z.enum(FRAMEWORKS).parse(dirname(path)), bracketOrSubject: basename(path, '.psv') };
    return readDataFile(path, skillRowSchema).map(({ number, ...skill }) => ({
      id: buildBundledId(number),
      ...group,
      ...skill,
    }));
  });
}

/** The files change only with a release, so they are read once. */
export const SKILL_LIBRARY = readSkillLibrary();

export function loadSkillLibrary(database: Database): Promise<void> {
  return upsertSkills(database, SKILL_LIBRARY);
}
