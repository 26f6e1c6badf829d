import { SAMPLE_PASSWORD } from '../server/src/demo/cast';

export const RANGE = 'from=2026-12-01&to=2027-01-05';

export function rowCounts(sqlite) {
  const tables = sqlite
    .prepare("select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'")
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((name) => [name, sqlite.prepare(`select count(*) from "${name}"`).pluck().get()]),
  );
}

export async function signIn(app, username) {
  const tokens = (
    await app.inject({ method: 'POST', url: '/auth/login', payload: { username, password: SAMPLE_PASSWORD } })
  ).json();
  const get = async (url) =>
    (await app.inject({ url, headers: { authorization: `Bearer ${tokens.accessToken}` } })).json();
  return { tokens, get };
}
