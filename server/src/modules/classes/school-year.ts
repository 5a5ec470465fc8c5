import type { ClassRow } from '../../db/tables/classes.ts';
import type { SchoolRow } from '../../db/tables/schools.ts';
import type { AgeBand } from '../../lib/enums.ts';
import { getTermDates } from '../schools/terms.ts';

/** Returns the first day of term 1. */
export function getYearStartDate(school: SchoolRow, year: number): string {
  return getTermDates(school, year)[0]?.startDate ?? `${year}-01-01`;
}

/** The default of `isBaby` for a class that an import or a rollover creates. */
export function isBabyAgeBand(ageBand: AgeBand): boolean {
  return ageBand === '0-18m' || ageBand === '18-36m';
}

/** The month of a rollover can list two classes of one name. The later one gets its year appended. */
export function disambiguateClassNames<Class extends Pick<ClassRow, 'name' | 'year'>>(classes: Class[]): Class[] {
  return classes.map((schoolClass) => {
    const { name, year } = schoolClass;
    const isAmbiguous = classes.some((other) => other.name === name && other.year < year);
    return isAmbiguous ? { ...schoolClass, name: `${name} (${year})` } : schoolClass;
  });
}
