import type { SchoolRow } from '../../db/tables/schools.ts';
import type { Language } from '../../lib/enums.ts';

/** The language of output for staff. Output for a guardian uses that guardian's own language. */
export function getOutputLanguage(school: SchoolRow, childLanguage: Language): Language {
  return school.languagePolicy === 'per_child' ? childLanguage : school.languagePolicy;
}
