import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from './testing/start-server';
import { GATE } from './testing/test-server';

const nested = (depth) => (depth === 0 ? 1 : { inner: nested(depth - 1) });

const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  '__proto__',
  '2026-02-30',
  '9999-12-31',
  '1969-01-01T00:00:00+23:59',
  '2999-12-31',
  'x'.repeat(20_000),
  [],
  [null],
  Array(3000).fill(0),
  nested(500),
];

/** A value that fits the schema, so that each bad value is the only thing wrong and reaches as far as it can. */
function plausible(schema, name, known) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return plausible(options[0], name, known);
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, plausible(field, key, known)]));
  }
  if (schema.type === 'array') return [plausible(schema.items, name, known)];
  if (schema.type === 'boolean') return false;
  if (schema.type !== 'string') return Math.max(1, schema.minimum ?? 1);
  const byFormat = { uuid: randomUUID(), date: '2026-05-25', 'date-time': '2026-05-25T04:00:00Z' };
  return byFormat[schema.format] ?? (schema.pattern?.includes('[0-5]') ? '08:00' : 'plain-words');
}

function variantsOf({ parameters = [], requestBody }, known) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return (bodySchema?.anyOf ?? bodySchema?.oneOf ?? [bodySchema]).flatMap((schema) => {
    const inUrl = (place) =>
      Object.fromEntries(
        parameters
          .filter((each) => each.in === place && (each.required || each.name in known))
          .map((each) => [each.name, plausible(each.schema, each.name, known)]),
      );
    const good = () => ({
      path: inUrl('path'),
      query: inUrl('query'),
      body: schema && plausible(schema, '', known),
    });
    const fields = [
      ...parameters.map((each) => [each.in, each.name]),
      ...Object.keys(good().body ?? {}).map((name) => ['body', name]),
    ];
    const withBad = (place, name, value) => ({ ...good(), [place]: { ...good()[place], [name]: value } });
    return [
      good(),
      ...fields.flatMap(([place, name]) => BAD_VALUES.map((value) => withBad(place, name, value))),
    ];
  });
}

test('no route answers wrong types, missing fields, huge values, NULs or deep nesting with a server error', async () => {
  const server = await startServer();
  const caller = await server.addUser({ role: 'manager', isAdmin: true, isFieldEngineer: true });
  const report = await server.addUser({ supervisorId: caller.id });
  const shift = await server.configure('shifts', { name: 'Morning', start: '08:00', end: '17:00' });
  const known = {
    ...GATE,
    userId: report.id,
    userIds: [report.id],
    assigneeId: report.id,
    shiftId: shift.id,
    timezone: 'Asia/Riyadh',
    projectId: null,
    selfieFileId: null,
    mapboxToken: null,
    email: null,
    supervisorId: null,
  };
  const token = await caller.newToken();
  const inUrl = (value) => encodeURIComponent(String(value).toWellFormed().slice(0, 2000));

  const failures = new Set();
  let sent = 0;
  for (const [pattern, methods] of Object.entries(
    (await server.request('GET', '/openapi.json')).body.paths,
  )) {
    for (const [method, operation] of Object.entries(methods)) {
      for (const { path, query, body } of variantsOf(operation, known)) {
        const search = Object.entries(query)
          .map(([name, value]) => `${name}=${inUrl(value)}`)
          .join('&');
        const url = `${pattern.replace(/\{(\w+)\}/g, (_, name) => inUrl(path[name]))}?${search}`;
        const { status } = await server.request(method.toUpperCase(), url, { token, body });
        if (status >= 500)
          failures.add(`${method} ${url.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 400)}`);
        sent++;
      }
    }
  }
  expect([...failures]).toEqual([]);
  expect(sent).toBeGreaterThan(1000);
  expect((await server.request('GET', '/pulse', { token })).status).toBe(200);
}, 300_000);
