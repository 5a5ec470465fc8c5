import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { ClassRow } from '../../db/tables/classes.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getTranslator } from '../../i18n/translator.ts';
import { AGE_BANDS, type AgeBand, type Language } from '../../lib/enums.ts';
import { getYearOfDate } from '../../lib/school-time.ts';
import type { Child } from '../children/queries.ts';
import { getYearStartDate, isBabyAgeBand } from '../classes/school-year.ts';
import type { RolloverChild, TargetClass } from './schemas.ts';

export interface RolloverContext extends Pick<CurrentUser, 'school' | 'language'> {
  today: string;
  openClasses: ClassRow[];
  children: Child[];
}

export interface SourceClass extends ClassRow {
  /** Next year's class of the same name. */
  successor: TargetClass;
  sameBandTarget: TargetClass;
  /** Undefined for Grade R. */
  nextBandTarget: TargetClass | undefined;
}

export interface RolloverPlan {
  fromYear: number;
  sourceClasses: SourceClass[];
  targetClasses: TargetClass[];
  children: RolloverChild[];
}

const MINIMUM_AGE_MONTHS: Record<AgeBand, number> = {
  '0-18m': 0,
  '18-36m': 18,
  '3-4y': 36,
  '4-5y': 48,
  '5-6y': 60,
  grade_r: 60,
};

/** Age counts on the first day of the year. Grade R follows the national rule of turning five by 30 June. */
function isTooYoung(dateOfBirth: string, ageBand: AgeBand, yearStartDate: string): boolean {
  const cutoffDate = ageBand === 'grade_r' ? `${getYearOfDate(yearStartDate)}-06-30` : yearStartDate;
  return differenceInMonths(parseISO(cutoffDate), parseISO(dateOfBirth)) < MINIMUM_AGE_MONTHS[ageBand];
}

function listOlderBands(ageBand: AgeBand): AgeBand[] {
  return AGE_BANDS.slice(AGE_BANDS.indexOf(ageBand) + 1);
}

function compareClasses(first: ClassRow | TargetClass, second: ClassRow | TargetClass): number {
  return AGE_BANDS.indexOf(first.ageBand) - AGE_BANDS.indexOf(second.ageBand) || first.name.localeCompare(second.name);
}

function hasSameName(first: { name: string }, second: { name: string }): boolean {
  return first.name.toLowerCase() === second.name.toLowerCase();
}

function createTarget({ id, name, ageBand, isBaby }: ClassRow, origin: TargetClass['origin']): TargetClass {
  return { key: id, name, ageBand, isBaby, origin };
}

function generateTarget(ageBand: AgeBand, language: Language): TargetClass {
  const name = getTranslator(language)(`classLists.ageBands.${ageBand}`);
  return { key: ageBand, name, ageBand, isBaby: isBabyAgeBand(ageBand), origin: 'generated' };
}

function listDistinctTargets(targets: TargetClass[]): TargetClass[] {
  return [...new Map(targets.map((target) => [target.key, target])).values()];
}

/** Each class continues under its name and age band, unless the principal already made next year's class of that name. */
function planClasses(
  fromYear: number,
  { openClasses, language }: RolloverContext,
): Pick<RolloverPlan, 'sourceClasses' | 'targetClasses'> {
  const sortedClasses = openClasses.toSorted(compareClasses);
  const existingTargets = sortedClasses
    .filter(({ year }) => year === fromYear + 1)
    .map((row) => createTarget(row, 'existing'));

  /** A class of an earlier year that is still open shares the successor of its namesake in `fromYear`. */
  function selectSuccessor(source: ClassRow): TargetClass {
    const namesake = sortedClasses.find((row) => row.year === fromYear && hasSameName(row, source));
    return existingTargets.find((target) => hasSameName(target, source)) ?? createTarget(namesake ?? source, 'copy');
  }

  const oldClasses = sortedClasses
    .filter(({ year }) => year <= fromYear)
    .map((row) => ({ ...row, successor: selectSuccessor(row) }));
  const namedTargets = listDistinctTargets([...existingTargets, ...oldClasses.map(({ successor }) => successor)]);

  /** Parallel classes of one age band are spread over the classes of `ageBand`, in alphabetical order. */
  function selectTarget(source: ClassRow, ageBand: AgeBand): TargetClass {
    const candidates = namedTargets.filter((target) => target.ageBand === ageBand);
    const parallelIndex = oldClasses
      .filter((row) => row.year === source.year && row.ageBand === source.ageBand)
      .findIndex(({ id }) => id === source.id);
    return (
      candidates.find((target) => hasSameName(target, source)) ??
      candidates[parallelIndex] ??
      candidates.at(-1) ??
      generateTarget(ageBand, language)
    );
  }

  const sourceClasses = oldClasses.map((source): SourceClass => {
    const [nextBand] = listOlderBands(source.ageBand);
    return {
      ...source,
      sameBandTarget: selectTarget(source, source.ageBand),
      nextBandTarget: nextBand && selectTarget(source, nextBand),
    };
  });
  const allTargets = [
    ...namedTargets,
    ...sourceClasses.map(({ sameBandTarget }) => sameBandTarget),
    ...sourceClasses.flatMap(({ nextBandTarget }) => nextBandTarget ?? []),
  ];
  return { sourceClasses, targetClasses: listDistinctTargets(allTargets).sort(compareClasses) };
}

/** Gives each child of the classes up to `fromYear` a default target: the next age band, or the archive after Grade R. */
export function planRollover(fromYear: number, context: RolloverContext): RolloverPlan {
  const { sourceClasses, targetClasses } = planClasses(fromYear, context);
  const yearStartDate = getYearStartDate(context.school, fromYear + 1);
  const children = sourceClasses.flatMap(({ id, ageBand, sameBandTarget, nextBandTarget }) =>
    context.children
      .filter((child) => child.classId === id)
      .map((child) => ({
        ...child,
        // A child who has not started yet was enrolled for this age band.
        targetKey: (child.enrolmentDate > context.today ? sameBandTarget : nextBandTarget)?.key ?? null,
        sameBandKey: sameBandTarget.key,
        tooYoungFor: listOlderBands(ageBand).filter((band) => isTooYoung(child.dateOfBirth, band, yearStartDate)),
      })),
  );
  return { fromYear, sourceClasses, targetClasses, children };
}
