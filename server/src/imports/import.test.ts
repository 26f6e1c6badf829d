import { XLSX_TYPE } from '@workforce/core/people-import';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { startServer } from '../testing/start-server';

const HEADER = 'username,name,email,role,supervisor';
const PLAIN = `${HEADER}\n00123,سارة علي,sara@example.com,employee,omar\nomar,Omar Said,,supervisor,\n`;
const PEOPLE = [
  { username: '00123', name: 'سارة علي', email: 'sara@example.com', role: 'employee', supervisor: 'omar' },
  { username: 'omar', name: 'Omar Said', email: null, role: 'supervisor', supervisor: null },
];

async function withImport() {
  const server = await startServer();
  const send = (body, query = '', type = 'text/csv', as = server.admin) =>
    as.send('POST', `/admin/users/import${query}`, { body, headers: { 'content-type': type } });
  async function stored() {
    const { items } = (await server.admin.get('/admin/users')).body;
    return items
      .filter(({ isAdmin }) => !isAdmin)
      .map((user) => ({
        ...user,
        supervisor: items.find(({ id }) => id === user.supervisorId)?.username ?? null,
      }))
      .sort((a, b) => a.username.localeCompare(b.username));
  }
  return { ...server, send, stored, preview: (body, type) => send(body, '?preview=true', type) };
}

test('a preview stores nothing, new people can sign in, and importing again changes nothing', async () => {
  const { send, preview, stored, request } = await withImport();
  expect((await preview(PLAIN)).body).toMatchObject({ created: 2, people: PEOPLE });
  expect(await stored()).toEqual([]);

  const { passwords } = (await send(PLAIN)).body;
  expect(await stored()).toMatchObject(PEOPLE);
  expect(new Set(passwords.map(({ password }) => password)).size).toBe(2);
  expect((await send(PLAIN)).body).toMatchObject({ created: 0, updated: 0, unchanged: 2, passwords: [] });
  for (const body of passwords) expect((await request('POST', '/auth/login', { body })).status).toBe(200);
});

test('an update can turn a line round and move an address, and leaves absent columns alone', async () => {
  const { send, stored } = await withImport();
  await send(PLAIN);
  const { body } = await send(
    'username,name,email,supervisor\nOMAR,Omar Said,sara@example.com,00123\n00123,Sara,,',
  );
  expect(body.people.map(({ changed }) => changed)).toEqual([
    ['email', 'supervisor'],
    ['name', 'email', 'supervisor'],
  ]);
  expect(await stored()).toMatchObject([
    { name: 'Sara', email: null, supervisor: null },
    { email: 'sara@example.com', role: 'supervisor', supervisor: '00123' },
  ]);
});

test('files as spreadsheets save them give the same people', async () => {
  const { preview } = await withImport();
  const forms = {
    'BOM, semicolons and CRLF': `\ufeff${PLAIN.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    tabs: PLAIN.replaceAll(',', '\t'),
    'a title and empty rows': `Staff; 2026, "all"\n\n${PLAIN.replaceAll('\n', '\n,,,,\n')}`,
    'other order and case':
      ' Role ,E-Mail,Notes,NAME,Supervisor,User Name\nEmployee,SARA@example.com,x,سارة علي,Omar,00123\nSUPERVISOR,,,Omar  Said,,omar',
    Arabic:
      'اسم المستخدم,الاسم,البريد الالكتروني,الدور,المشرف\n\u200f٠٠١٢٣,سارة علي,sara@example.com,موظف,omar\nomar,Omar Said,,مشرف,',
  };
  for (const [form, text] of Object.entries(forms))
    expect((await preview(text)).body, form).toMatchObject({ people: PEOPLE });
});

test.each([
  ['text', { value: '00123', type: String }],
  ['a padded number', { value: 123, type: Number, format: '00000' }],
])('a workbook keeps the zeros of a username stored as %s', async (_, username) => {
  const rows = [
    ['Staff'],
    [],
    HEADER.split(','),
    [username, 'سارة علي', 'sara@example.com', 'employee', 'omar'],
    ['omar', 'Omar Said', null, 'supervisor', null],
  ];
  const { body } = await (await withImport()).preview(await writeWorkbook(rows).toBuffer(), XLSX_TYPE);
  expect(body).toMatchObject({ people: PEOPLE });
  expect(body.people[0].row).toBe(4);
});

test('every problem is named by row and column, and nothing is stored', async () => {
  const { send, stored, addUser } = await withImport();
  await addUser({ username: '007', email: 'taken@example.com' });
  const rows = [
    ['good,Good,,,'],
    ['a,,,,', 'name', 'required'],
    ['b,B,nonsense,,', 'email', 'invalid_value'],
    ['c,C,,boss,', 'role', 'invalid_value'],
    [''],
    ['d,D,,,nobody', 'supervisor', 'unknown_supervisor'],
    ['e,E,,,f', 'supervisor', 'reporting_loop'],
    ['f,F,,,e', 'supervisor', 'reporting_loop'],
    ['GOOD,Again,,,', 'username', 'duplicate'],
    ['g,G,taken@example.com,,', 'email', 'name_taken'],
    ['7,Seven,,,', 'username', 'lost_zeros'],
    ['h,???? ???,,,', 'name', 'damaged_text'],
    ['1.23457E+11,Long,,,', 'username', 'damaged_text'],
    ['i,I,,,,stray', null, 'extra_cell'],
    ['j,J\0,,,', 'name', 'damaged_text'],
    [`k,${'K'.repeat(121)},,,`, 'name', 'too_long'],
  ];
  const { body } = await send([HEADER, ...rows.map(([text]) => text)].join('\n'));
  expect(body.error.problems).toMatchObject(
    rows.flatMap(([, column, code], index) => (code ? [{ row: index + 2, column, code }] : [])),
  );
  expect(body.error.message).toContain('Row 3, column name');
  expect(await stored()).toHaveLength(1);
});

test('a file that cannot be read is refused with the cause', async () => {
  const { send, admin, addUser } = await withImport();
  const refusals = [
    ['not_utf8', Buffer.from(`${HEADER}\na,\xd3\xc7\xd1\xc9,,,`, 'latin1')],
    ['not_utf8', Buffer.from(`\ufeff${PLAIN}`, 'utf16le')],
    ['no_header', 'a,A,,,'],
    ['no_header', ''],
    ['no_people', (await admin.get('/admin/users/template.csv')).body],
    ['unreadable_file', `${HEADER}\na,"A,,,\nb,B,,,`],
    ['unreadable_file', 'PK\x03\x04 and no more'],
    ['too_many_people', `${HEADER}\n${'a,A\n'.repeat(20_001)}`],
    ['too_large', 'x'.repeat(6_000_000)],
  ];
  for (const [code, file] of refusals) expect((await send(file)).code).toBe(code);
  expect((await send(PLAIN, '', 'text/csv', await addUser())).code).toBe('forbidden');
});

test('progress ends in the result, and a failure at the last step stores nobody', async () => {
  const { admin, app, database, stored } = await withImport();
  async function events(payload) {
    const headers = { authorization: `Bearer ${await admin.newToken()}`, 'content-type': 'text/csv' };
    const reply = await app.inject({
      method: 'POST',
      url: '/admin/users/import?progress=true',
      headers,
      payload,
    });
    return reply.payload
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  }
  expect(await events(PLAIN)).toMatchObject([
    { progress: { done: 0, total: 2 } },
    { progress: { done: 2, total: 2 } },
    { result: { created: 2 } },
  ]);
  await database.write((db) => db.schema.alterTable('requests').renameTo('gone').execute());
  expect((await events(`${HEADER}\nnew,New,,,\nomar,Omar,,manager,`)).at(-1).error.code).toBe('server_error');
  expect(await stored()).toMatchObject(PEOPLE);
});
