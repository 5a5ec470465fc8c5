import type { ClassRow } from '../../db/tables/classes.ts';
import type { SchoolRow } from '../../db/tables/schools.ts';
import type { UserRow } from '../../db/tables/users.ts';
import type { Language } from '../../lib/enums.ts';
import { groupBy } from '../../lib/group-by.ts';
import { getYearOfDate } from '../../lib/school-time.ts';
import type { Child } from '../children/queries.ts';
import { getYearStartDate } from '../classes/school-year.ts';
import { inferAgeBand } from './age-bands.ts';
import type { RowIssue } from './row-reader.ts';
import type { ParsedRow } from './rows.ts';
import type { ImportClass, ImportOptions, IssueCode, RowStatus } from './schemas.ts';
import { getComparisonKey } from './text.ts';

export interface ImportContext {
  school: SchoolRow;
  today: string;
  openClasses: ClassRow[];
  /** Active and archived. */
  children: Child[];
  accounts: UserRow[];
  /** The number of new children after which rows are `over_limit`. */
  maxChildCount: number;
  defaultClassName: string;
  defaultLanguage: Language;
  classOverrides: ImportOptions['newClasses'];
}

type ClassifiedRow = ParsedRow & { status: RowStatus };

export interface PlannedRow extends ClassifiedRow {
  className: string;
  hasDefaultClass: boolean;
  language: Language;
  enrolmentDate: string;
}

export interface ImportPlan {
  rows: PlannedRow[];
  newClasses: ImportClass[];
}

const COMPARED_FIELDS = ['className', 'idNumber', 'allergies', 'medicalAid'] as const;

/** A child is identified by first name, surname and date of birth. */
export function getChildKey(child: Pick<ParsedRow, 'firstName' | 'lastName' | 'dateOfBirth'>): string {
  return [getComparisonKey(child.firstName), getComparisonKey(child.lastName), child.dateOfBirth].join();
}

/** If two years have a class of the same name, the name means the earlier one, which the children attend now. */
export function indexClassesByName(classes: ClassRow[]): Map<string, ClassRow> {
  const sortedClasses = classes.toSorted((first, second) => second.year - first.year);
  return new Map(sortedClasses.map((schoolClass) => [getComparisonKey(schoolClass.name), schoolClass]));
}

function listDifferences(row: ParsedRow, original: ParsedRow | Child, code: IssueCode): RowIssue[] {
  return COMPARED_FIELDS.flatMap((field) => {
    const value = row[field];
    return value && getComparisonKey(value) !== getComparisonKey(original[field] ?? '') ? [{ code, field, value }] : [];
  });
}

/** An import never changes a child that the school has, so an old file cannot restore an unlinked guardian. */
function classifyRows(rows: ParsedRow[], { children, maxChildCount }: ImportContext): ClassifiedRow[] {
  const childrenByKey = groupBy(children, getChildKey);
  const idNumbers = new Set(children.map((child) => child.idNumber));
  const firstRowsByKey = new Map<string, ParsedRow>();

  return rows.map((row): ClassifiedRow => {
    const key = getChildKey(row);
    const child = childrenByKey.get(key)?.[0];
    if (child) {
      const warnings = listDifferences(row, child, 'differs_from_record');
      return { ...row, status: child.status === 'active' ? 'existing' : 'archived', errors: [], warnings };
    }
    const firstRow = firstRowsByKey.get(key);
    const errors = [...row.errors, ...(firstRow ? listDifferences(row, firstRow, 'differs_from_earlier_row') : [])];
    if (!firstRow && row.idNumber && idNumbers.has(row.idNumber)) {
      errors.push({ code: 'id_number_in_use', field: 'idNumber', value: row.idNumber });
    }
    if (errors.length > 0) return { ...row, status: 'invalid', errors };
    if (firstRow) return { ...row, status: 'repeated' };
    firstRowsByKey.set(key, row);
    idNumbers.add(row.idNumber);
    return { ...row, status: firstRowsByKey.size > maxChildCount ? 'over_limit' : 'new' };
  });
}

/** Drops a deactivated guardian, and warns where an address is already another person's, who would see the child. */
function checkGuardians(rows: ClassifiedRow[], accounts: UserRow[]): ClassifiedRow[] {
  const namesByEmail = new Map(accounts.map(({ email, name }) => [email, name]));
  const deactivatedEmails = new Set(
    accounts.filter(({ status }) => status === 'deactivated').map(({ email }) => email),
  );

  return rows.map((row) => {
    if (row.status !== 'new' && row.status !== 'repeated') return row;
    const warnings = [...row.warnings];
    for (const { name, email, fields } of row.guardians) {
      const accountName = namesByEmail.get(email) ?? name;
      namesByEmail.set(email, accountName);
      if (deactivatedEmails.has(email)) {
        warnings.push({ code: 'guardian_deactivated', field: fields.email, value: email });
      } else if (getComparisonKey(accountName) !== getComparisonKey(name)) {
        warnings.push({ code: 'guardian_name_differs', field: fields.email, value: accountName });
      }
    }
    return { ...row, warnings, guardians: row.guardians.filter(({ email }) => !deactivatedEmails.has(email)) };
  });
}

/** After a rollover in December, every open class is next year's, and so is a new one. */
function getNewClassYear({ openClasses, today }: ImportContext): number {
  const currentYear = getYearOfDate(today);
  const hasRolledOver = openClasses.length > 0 && openClasses.every(({ year }) => year > currentYear);
  return hasRolledOver ? currentYear + 1 : currentYear;
}

function planNewClass(key: string, rows: PlannedRow[], context: ImportContext): ImportClass {
  const name = rows[0]?.className ?? key;
  const year = getNewClassYear(context);
  const birthDates = rows.flatMap((row) => row.dateOfBirth ?? []);
  const ageBand =
    context.classOverrides?.find((override) => getComparisonKey(override.name) === key)?.ageBand ??
    rows.find((row) => row.ageBand)?.ageBand ??
    inferAgeBand(name, birthDates, year);
  return { name, ageBand, year, childCount: rows.length };
}

/** Decides what an import does with each row. The preview shows this plan, and the import stores it. */
export function planImport(parsedRows: ParsedRow[], context: ImportContext): ImportPlan {
  const { school, today, defaultClassName, defaultLanguage } = context;
  const classesByName = indexClassesByName(context.openClasses);

  const rows = checkGuardians(classifyRows(parsedRows, context), context.accounts).map((row): PlannedRow => {
    const className = row.className ?? defaultClassName;
    const schoolClass = classesByName.get(getComparisonKey(className));
    const year = schoolClass?.year ?? getNewClassYear(context);
    return {
      ...row,
      className: schoolClass?.name ?? className,
      hasDefaultClass: row.className === null,
      language: row.language ?? defaultLanguage,
      // Next year's intake must not be marked absent for the rest of this year.
      enrolmentDate: row.enrolmentDate ?? (year > getYearOfDate(today) ? getYearStartDate(school, year) : today),
    };
  });

  const newRows = rows.filter(({ status }) => status === 'new');
  const newClasses = [...groupBy(newRows, (row) => getComparisonKey(row.className))]
    .filter(([key]) => !classesByName.has(key))
    .map(([key, classRows]) => planNewClass(key, classRows, context));
  return { rows, newClasses };
}
