import {
  IMPORT_LIMITS,
  type ImportFileCode,
  type ImportProblem,
  type ImportProblemCode,
  type ImportRefusal,
} from '@workforce/core/people-import';
import { Refused } from '../http/refusal';

export type Problem = Omit<ImportProblem, 'message'>;

const SHOWN_VALUE_LENGTH = 80;

const EXPECTED = {
  username: 'a username, which has no spaces',
  name: 'a name',
  email: 'an e-mail address',
  role: 'employee, supervisor or manager',
  supervisor: 'the username or e-mail address of a supervisor',
  field_engineer: 'yes or no',
  language: 'en or ar',
};

const WORDING: Record<ImportProblemCode, (problem: Problem) => string> = {
  required: () => 'it must not be blank',
  too_long: ({ value }) => `"${value}…" is too long`,
  invalid_value: ({ value, column }) => `"${value}" is not ${EXPECTED[column ?? 'name']}`,
  damaged_text: ({ value }) =>
    `"${value}" was damaged when the file was saved; format the column as text and save as XLSX or CSV UTF-8`,
  lost_zeros: ({ value, other }) =>
    `"${value}" differs from the username "${other}" only by leading zeros; format the column as text`,
  duplicate: ({ value, other }) => `"${value}" is also on row ${other}`,
  name_taken: ({ value, other }) => `${other} already signs in as "${value}"`,
  unknown_supervisor: ({ value }) => `nobody in the file or the organisation has the username "${value}"`,
  reporting_loop: ({ value }) => `reporting to "${value}" would put this person above themselves`,
  repeated_column: ({ value }) => `"${value}" repeats an earlier column`,
  extra_cell: ({ value }) => `"${value}" lies past the last column; put a value with a comma in quotes`,
};

function worded(found: Problem): ImportProblem {
  const problem = { ...found, value: found.value.slice(0, SHOWN_VALUE_LENGTH) };
  const place = problem.column ? `Row ${problem.row}, column ${problem.column}` : `Row ${problem.row}`;
  return { ...problem, message: `${place}: ${WORDING[problem.code](problem)}.` };
}

export class RowsRefused extends Refused {
  private readonly problems: ImportProblem[];
  private readonly problemCount: number;

  constructor(found: readonly Problem[]) {
    const problems = found
      .toSorted((a, b) => a.row - b.row)
      .slice(0, IMPORT_LIMITS.problems)
      .map(worded);
    const others = found.length > 1 ? ` The file has ${found.length} problems in all.` : '';
    super(400, 'invalid_rows', `${problems[0]?.message}${others} Nothing was imported.`);
    this.problems = problems;
    this.problemCount = found.length;
  }

  override get body(): { error: ImportRefusal } {
    const { message, problems, problemCount } = this;
    return { error: { code: 'invalid_rows', message, problems, problemCount } };
  }
}

export const fileRefused = (code: ImportFileCode, message: string): Refused =>
  new Refused(400, code, message);
