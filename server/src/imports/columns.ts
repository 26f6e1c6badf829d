import { LIMITS } from '@workforce/core/limits';
import type { Language, Role } from '@workforce/core/organisation';
import { IMPORT_COLUMNS, type ImportColumn } from '@workforce/core/people-import';

/** Letters and digits alone, so that "E-mail ", "EMAIL" and "e_mail" are one word. */
const keyOf = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function vocabulary<Meaning>(entries: [Meaning, string[]][]): (text: string) => Meaning | undefined {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) => words.map((word) => [keyOf(word), meaning] as const)),
  );
  return (text) => meanings.get(keyOf(text));
}

const OTHER_HEADINGS: Record<ImportColumn, string[]> = {
  username: ['اسم المستخدم'],
  name: ['full name', 'employee name', 'الاسم', 'الاسم الكامل', 'اسم الموظف'],
  email: ['email address', 'البريد الإلكتروني'],
  role: ['الدور'],
  supervisor: ['supervisor username', 'reports to', 'المشرف'],
  field_engineer: ['is field engineer', 'مهندس ميداني'],
  language: ['اللغة'],
};

export const columnNamed = vocabulary(
  IMPORT_COLUMNS.map((column): [ImportColumn, string[]] => [column, [column, ...OTHER_HEADINGS[column]]]),
);

export const roleNamed = vocabulary<Role>([
  ['employee', ['employee', 'موظف']],
  ['supervisor', ['supervisor', 'مشرف']],
  ['manager', ['manager', 'مدير']],
]);

export const languageNamed = vocabulary<Language>([
  ['en', ['en', 'english', 'الإنجليزية']],
  ['ar', ['ar', 'arabic', 'العربية']],
]);

export const answerNamed = vocabulary<boolean>([
  [true, ['yes', 'y', 'true', '1', 'نعم']],
  [false, ['no', 'n', 'false', '0', 'لا']],
]);

export const maxLengthOf = (column: ImportColumn): number =>
  column === 'email' || column === 'supervisor' ? LIMITS.emailLength : LIMITS.nameLength;
