import { signInName } from '@workforce/core/digits';
import type { User } from '@workforce/core/organisation';
import { IMPORT_LIMITS, type ImportColumn, type ImportProblemCode } from '@workforce/core/people-import';
import type { z } from 'zod';
import { userSchema } from '../people/save-user';
import { answerNamed, columnNamed, languageNamed, maxLengthOf, roleNamed } from './columns';
import { fileRefused, type Problem } from './problems';
import type { Sheet } from './read-sheet';

/** A field that is left out keeps its stored value, or takes the default. */
export interface PersonRow {
  row: number;
  username: string;
  supervisor?: string | null;
  fields: Partial<Pick<User, 'name' | 'email' | 'role' | 'isFieldEngineer' | 'language'>>;
}

export interface PeopleFile {
  people: PersonRow[];
  problems: Problem[];
  ignoredColumns: string[];
}

type Columns = readonly (ImportColumn | undefined)[];

/** Direction marks and zero-width spaces come along when Arabic text is pasted, and nobody can type them. */
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
/** What a spreadsheet leaves of letters that its encoding lacks, of a long number, and of a broken formula. */
const DAMAGED = /\?\?|\ufffd|\p{Cc}|^\d\.\d+E\+?\d+$|^#(N\/A|[A-Z/0]+[!?])$/u;

const tidy = (cell: string): string => cell.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

const fitting =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value | undefined =>
    schema.safeParse(text).data;

const { shape } = userSchema;

function readPerson(row: number, cells: string[], columns: Columns, problems: Problem[]): PersonRow | null {
  function read<Value>(
    column: ImportColumn,
    meaningOf: (text: string) => Value | undefined,
  ): Value | null | undefined {
    if (!columns.includes(column)) return undefined;
    const value = cells[columns.indexOf(column)] ?? '';
    const refuse = (code: ImportProblemCode): undefined => void problems.push({ row, column, code, value });
    if (value === '') return column === 'username' || column === 'name' ? refuse('required') : null;
    if (value.length > maxLengthOf(column)) return refuse('too_long');
    if (DAMAGED.test(value)) return refuse('damaged_text');
    return meaningOf(value) ?? refuse('invalid_value');
  }

  const username = read('username', fitting(shape.username));
  const fields = {
    name: read('name', fitting(shape.name)) ?? undefined,
    email: read('email', fitting(shape.email)),
    role: read('role', roleNamed) ?? undefined,
    isFieldEngineer: read('field_engineer', answerNamed) ?? undefined,
    language: read('language', languageNamed) ?? undefined,
  };
  const supervisor = read('supervisor', signInName);
  const extra = cells.slice(columns.length).find(Boolean);
  if (extra) problems.push({ row, column: null, code: 'extra_cell', value: extra });
  if (!username) return null;
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return { row, username, supervisor, fields: Object.fromEntries(given) };
}

/** Checks each row by itself. How the rows fit each other and the organisation is for `planImport`. */
export function readPeople({ rows, headerIndex }: Sheet): PeopleFile {
  const header = (rows[headerIndex] ?? []).map(tidy);
  const columns = header.map(columnNamed);
  const problems = columns.flatMap((column, index): Problem[] =>
    column && columns.indexOf(column) < index
      ? [{ row: headerIndex + 1, column, code: 'repeated_column', value: header[index] ?? '' }]
      : [],
  );

  const filled = rows
    .map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && header.some((heading, at) => heading !== cells[at]));
  if (filled.length === 0) throw fileRefused('no_people', 'The file has a header, and nobody below it.');
  if (filled.length > IMPORT_LIMITS.people) {
    throw fileRefused('too_many_people', `A file may hold ${IMPORT_LIMITS.people} people. Split this one.`);
  }
  return {
    people: filled.flatMap(({ row, cells }) => readPerson(row, cells, columns, problems) ?? []),
    problems,
    ignoredColumns: header.filter((heading, index) => heading && !columns[index]),
  };
}
