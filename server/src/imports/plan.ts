import { randomUUID } from 'node:crypto';
import { indexById } from '@workforce/core/collections';
import type { User } from '@workforce/core/organisation';
import type { ImportColumn, ImportedPerson, ImportPreview } from '@workforce/core/people-import';
import { USER_DEFAULTS } from '../people/save-user';
import { type Problem, RowsRefused } from './problems';
import type { PeopleFile, PersonRow } from './read-people';

export interface Change {
  source: PersonRow;
  before: User | undefined;
  after: User;
}

export interface Plan {
  /** Only the people who are new or differ, each after everyone above them. */
  changes: Change[];
  preview: ImportPreview;
}

const UPDATABLE: [ImportColumn, keyof User][] = [
  ['name', 'name'],
  ['email', 'email'],
  ['role', 'role'],
  ['supervisor', 'supervisorId'],
  ['field_engineer', 'isFieldEngineer'],
  ['language', 'language'],
];

/** Who will hold each username and e-mail address: either one signs a person in. */
function claimNames(
  changes: readonly Change[],
  others: readonly User[],
  problems: Problem[],
): Map<string, User> {
  const holders = new Map<string, User>();
  for (const user of others) holders.set(user.username, user).set(user.email ?? user.username, user);
  const rowOf = new Map(changes.map(({ source, after }) => [after, source.row]));
  for (const { source, after } of changes) {
    for (const column of ['username', 'email'] as const) {
      const value = after[column];
      if (!value) continue;
      const holder = holders.get(value) ?? after;
      holders.set(value, holder);
      if (holder === after) continue;
      const firstRow = rowOf.get(holder);
      const code = firstRow ? 'duplicate' : 'name_taken';
      problems.push({ row: source.row, column, code, value, other: String(firstRow ?? holder.name) });
    }
  }
  return holders;
}

/** A spreadsheet turns 00123 into 123, which would make a second account for one person. */
function checkZeros(changes: readonly Change[], others: readonly User[], problems: Problem[]): void {
  const withoutZeros = (username: string): string => username.replace(/^0+(?=\d+$)/, '');
  const stored = new Map(others.map(({ username }) => [withoutZeros(username), username]));
  for (const { source, before } of changes) {
    const { row, username: value } = source;
    const other = stored.get(withoutZeros(value));
    if (!before && other) problems.push({ row, column: 'username', code: 'lost_zeros', value, other });
  }
}

function linkSupervisors(changes: readonly Change[], holders: Map<string, User>, problems: Problem[]): void {
  for (const { source, after } of changes) {
    const { row, supervisor: value } = source;
    if (value === undefined) continue;
    after.supervisorId = (value && holders.get(value)?.id) ?? null;
    if (value && !after.supervisorId)
      problems.push({ row, column: 'supervisor', code: 'unknown_supervisor', value });
  }
}

/** How many people stand above each one, and who is part of a loop. Visits each person once. */
function traceLines(everyone: Map<string, User>): { depths: Map<string, number>; looped: Set<string> } {
  const depths = new Map<string, number>();
  const looped = new Set<string>();
  for (const start of everyone.keys()) {
    const climbed = new Set<string>();
    let id: string | null = start;
    while (id && !depths.has(id) && !climbed.has(id)) {
      climbed.add(id);
      id = everyone.get(id)?.supervisorId ?? null;
    }
    const line = [...climbed];
    if (id && climbed.has(id)) for (const member of line.slice(line.indexOf(id))) looped.add(member);
    let depth = depths.get(id ?? '') ?? -1;
    for (const member of line.reverse()) depths.set(member, ++depth);
  }
  return { depths, looped };
}

function describe({ source, before, after }: Change, everyone: Map<string, User>): ImportedPerson {
  const { username, name, email, role, isFieldEngineer, language } = after;
  const changed = UPDATABLE.filter(([, key]) => before && before[key] !== after[key]).map(
    ([column]) => column,
  );
  const ifStored = changed.length > 0 ? 'update' : 'unchanged';
  const supervisor = everyone.get(after.supervisorId ?? '')?.username ?? null;
  const action = before ? ifStored : 'create';
  return {
    row: source.row,
    username,
    name,
    email,
    role,
    supervisor,
    isFieldEngineer,
    language,
    action,
    changed,
  };
}

/** Works out the organisation as the file would leave it, and refuses with every problem that it finds. */
export function planImport(file: PeopleFile, stored: readonly User[], orgId: string): Plan {
  const byUsername = new Map(stored.map((user) => [user.username, user]));
  const all = file.people.map((source): Change => {
    const { username, fields } = source;
    const before = byUsername.get(username);
    const start = before ?? { ...USER_DEFAULTS, id: randomUUID(), orgId, username, name: username };
    return { source, before, after: { ...start, ...fields } };
  });
  const inFile = new Set(file.people.map(({ username }) => username));
  const others = stored.filter(({ username }) => !inFile.has(username));

  const problems = [...file.problems];
  checkZeros(all, others, problems);
  linkSupervisors(all, claimNames(all, others, problems), problems);
  const everyone = indexById([...others, ...all.map(({ after }) => after)]);
  const { depths, looped } = traceLines(everyone);
  for (const { source, after } of all) {
    const { row, supervisor: value } = source;
    if (value && looped.has(after.id))
      problems.push({ row, column: 'supervisor', code: 'reporting_loop', value });
  }
  if (problems.length > 0) throw new RowsRefused(problems);

  const people = all.map((change) => describe(change, everyone));
  const count = (wanted: ImportedPerson['action']): number =>
    people.filter(({ action }) => action === wanted).length;
  const depthOf = ({ after }: Change): number => depths.get(after.id) ?? 0;
  return {
    changes: all
      .filter((_, index) => people[index]?.action !== 'unchanged')
      .sort((a, b) => depthOf(a) - depthOf(b)),
    preview: {
      created: count('create'),
      updated: count('update'),
      unchanged: count('unchanged'),
      people,
      ignoredColumns: file.ignoredColumns,
    },
  };
}
