import { z } from 'zod';

import { getLocalizedField } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { readDataFile } from './data-files.ts';

export const skillAreaSchema = z
  .object({ area: z.string(), nameEn: z.string(), nameAf: z.string() })
  .meta({ id: 'SkillArea' });

export const SKILL_AREAS = readDataFile('areas.psv', skillAreaSchema);

export function getAreaName(area: string, language: Language): string {
  const names = SKILL_AREAS.find((row) => row.area === area);
  if (!names) throw new Error(`areas.psv has no row for area=${area}`);
  return getLocalizedField(names, 'name', language);
}
