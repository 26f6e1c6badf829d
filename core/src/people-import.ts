import type { Refusal } from './api';
import type { User } from './organisation';

export const IMPORT_COLUMNS = [
  'username',
  'name',
  'email',
  'role',
  'supervisor',
  'field_engineer',
  'language',
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

export const IMPORT_LIMITS = { bytes: 5 * 1024 * 1024, people: 20_000, problems: 200 } as const;

export const CSV_TYPE = 'text/csv';
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Refusals of a file that cannot be read as a list of people at all. */
export type ImportFileCode = 'not_utf8' | 'unreadable_file' | 'no_header' | 'no_people' | 'too_many_people';

export type ImportProblemCode =
  | 'required'
  | 'too_long'
  /** Not a role, an e-mail address, a language, yes or no, or a username, as the column needs. */
  | 'invalid_value'
  /** A spreadsheet replaced letters with question marks, or digits with 1.2E+11. */
  | 'damaged_text'
  /** The same number with other leading zeros is already a username. `other` is that username. */
  | 'lost_zeros'
  /** `other` is the row that had it first. */
  | 'duplicate'
  /** `other` is the name of the person who signs in with it. */
  | 'name_taken'
  | 'unknown_supervisor'
  | 'reporting_loop'
  | 'repeated_column'
  /** A cell lies past the header's last column, often because of a comma in a name. */
  | 'extra_cell';

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  column: ImportColumn | null;
  code: ImportProblemCode;
  value: string;
  other?: string;
  /** In English, with the row and column. */
  message: string;
}

/** The 400 that a preview and an import alike give for faulty rows. */
export interface ImportRefusal extends Refusal {
  code: 'invalid_rows';
  /** The first `IMPORT_LIMITS.problems` of them. */
  problems: ImportProblem[];
  problemCount: number;
}

export interface ImportedPerson extends Pick<
  User,
  'username' | 'name' | 'email' | 'role' | 'isFieldEngineer' | 'language'
> {
  row: number;
  /** Their username. */
  supervisor: string | null;
  action: 'create' | 'update' | 'unchanged';
  /** What an update changes. */
  changed: ImportColumn[];
}

/** The reply of `POST /admin/users/import?preview=true`, which changes nothing. */
export interface ImportPreview {
  created: number;
  updated: number;
  unchanged: number;
  people: ImportedPerson[];
  ignoredColumns: string[];
}

export interface NewPassword extends Pick<User, 'username' | 'name'> {
  password: string;
}

/** The reply of `POST /admin/users/import`. The passwords are never shown again. */
export interface ImportResult extends ImportPreview {
  passwords: NewPassword[];
}

export interface ImportProgress {
  done: number;
  total: number;
}

/** With `?progress=true` the reply is one of these a line: progress, and then a result or an error. */
export type ImportEvent =
  { progress: ImportProgress } | { result: ImportResult } | { error: Refusal | ImportRefusal };
