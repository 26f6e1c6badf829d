import { i18n } from '@lingui/core';
import type {
  ImportColumn,
  ImportProblem,
  ImportProblemCode,
  ImportRefusal,
} from '@workforce/core/people-import';
import type { ReactNode } from 'react';
import { RefusedCall } from '../../api/client';
import { problemText } from '../../api/problem-text';
import { formatNumber, isolate } from '../../locales/format';
import { DataTable } from '../../ui/data-table';
import { Notice } from '../../ui/notice';

function adviceFor({ code, column, other = '' }: ImportProblem): string {
  const expected: Partial<Record<ImportColumn, string>> = {
    username: i18n._('A username has no spaces.'),
    email: i18n._('This is not an e-mail address.'),
    role: i18n._('Write employee, supervisor or manager.'),
    field_engineer: i18n._('Write yes or no.'),
    language: i18n._('Write en or ar.'),
  };
  const advice: Record<ImportProblemCode, string> = {
    required: i18n._('This is required.'),
    too_long: i18n._('This is too long.'),
    invalid_value: (column && expected[column]) ?? i18n._('This value does not fit the column.'),
    damaged_text: i18n._('Saving damaged this. Format the column as text, and save as XLSX or “CSV UTF-8”.'),
    lost_zeros: i18n._(
      'This differs from the username {other} only by leading zeros. Format the column as text.',
      { other: isolate(other) },
    ),
    duplicate: i18n._('This is also on row {other}.', { other: formatNumber(Number(other)) }),
    name_taken: i18n._('{other} already signs in with this.', { other: isolate(other) }),
    unknown_supervisor: i18n._('Nobody in the file or the organisation has this username.'),
    reporting_loop: i18n._(
      'This would make a loop: the person would stand above themselves in the reporting line.',
    ),
    repeated_column: i18n._('This repeats an earlier column.'),
    extra_cell: i18n._('This lies past the last column. Put a value with a comma in quotes.'),
  };
  return advice[code];
}

export function ImportProblems({ error }: { error: Error }): ReactNode {
  if (!(error instanceof RefusedCall) || error.refusal.code !== 'invalid_rows')
    return <Notice tone="bad">{problemText(error)}</Notice>;
  const { problems, problemCount } = error.refusal as ImportRefusal;
  return (
    <>
      <Notice tone="bad">
        {i18n._('Nothing was imported. Fix the file and choose it again. Problems: {count}.', {
          count: formatNumber(problemCount),
        })}
      </Notice>
      <DataTable
        rows={problems}
        empty=""
        columns={[
          [i18n._('Row'), ({ row }) => formatNumber(row)],
          [i18n._('Column'), ({ column }) => column],
          [i18n._('Value'), ({ value }) => value],
          [i18n._('Problem'), adviceFor],
        ]}
      />
    </>
  );
}
