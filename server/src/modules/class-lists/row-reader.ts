import type { z } from 'zod';

import { type ImportField, type ImportIssue, type IssueCode, issueCodeSchema } from './schemas.ts';
import type { SheetRow } from './sheets.ts';
import { findColumn, type Table } from './table.ts';

export type RowIssue = Omit<ImportIssue, 'column'>;

/** Text that means "no value", such as the 0 of a formula on an empty cell. The register would show it as an allergy. */
const PLACEHOLDER_PATTERN =
  /^([-–—]+|0|n\/?a|n\.?v\.?t|none( known)?|nil|null|no(( known)? allergies)?|geen( allergie[eë])?|nee|niks)\.?$/i;
const FIELDS_WITHOUT_PLACEHOLDERS: ImportField[] = ['firstName', 'lastName', 'className'];

const FORMULA_ERROR_PATTERN = /^(#[A-Z]+[!?]|#DIV\/0!|#N\/A|#{2,}|Err:\d+)$/;

/** Reads the cells of one row by field, and collects their issues. */
export class RowReader {
  readonly errors: RowIssue[] = [];
  readonly warnings: RowIssue[] = [];

  constructor(
    private readonly table: Table,
    readonly row: SheetRow,
  ) {}

  getText(field: ImportField): string {
    const column = findColumn(this.table, field);
    const text = (column && this.row.cells[column.index]) ?? '';
    return PLACEHOLDER_PATTERN.test(text) && !FIELDS_WITHOUT_PLACEHOLDERS.includes(field) ? '' : text;
  }

  addError(field: ImportField, code: IssueCode): void {
    this.errors.push({ field, code, value: this.getText(field) });
  }

  addWarning(field: ImportField, code: IssueCode): void {
    this.warnings.push({ field, code, value: this.getText(field) });
  }

  /** Returns null for an empty or invalid cell. `schema` selects an error's code by using it as the message. */
  parseCell(field: ImportField, schema: z.ZodType<string | null | undefined>): string | null {
    const text = this.getText(field);
    if (text === '') return null;
    if (FORMULA_ERROR_PATTERN.test(text)) {
      this.addError(field, 'formula_error');
      return null;
    }
    const { data, error } = schema.safeParse(text);
    const issue = error?.issues[0];
    if (issue?.code === 'too_big') this.addError(field, 'too_long');
    else if (issue) this.addError(field, issueCodeSchema.safeParse(issue.message).data ?? 'invalid');
    return data ?? null;
  }
}
