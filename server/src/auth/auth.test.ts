import { describe, expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { PASSWORD } from '../testing/test-server';

async function setUp() {
  const server = await startServer();
  const sara = await server.addUser({ username: 'sara', email: 'sara@example.com' });
  return {
    server,
    sara,
    login: (username = 'sara', password = PASSWORD, remoteAddress) =>
      server.request('POST', '/auth/login', { body: { username, password }, remoteAddress }),
    refresh: ({ refreshToken }) => server.request('POST', '/auth/refresh', { body: { refreshToken } }),
    statusWith: async ({ accessToken }) =>
      (await server.request('GET', '/config', { token: accessToken })).status,
  };
}

describe('signing in', () => {
  test.each(['sara', ' SARA ', 'Sara@Example.COM'])('works as "%s"', async (typed) => {
    const { login, sara, statusWith } = await setUp();
    const { body } = await login(typed);
    expect(body.user).toMatchObject({ id: sara.id, role: 'employee' });
    expect(JSON.stringify(body)).not.toContain('argon2');
    expect(await statusWith(body)).toBe(200);
  });

  test('a wrong password and an unknown name get one answer', async () => {
    const { login } = await setUp();
    const expected = { code: 'invalid_credentials', message: 'Invalid credentials' };
    expect([(await login('sara', 'wrong')).body.error, (await login('nobody')).body.error]).toEqual([
      expected,
      expected,
    ]);
  });

  test('only the right password learns that an account is disabled', async () => {
    const { server, login, sara } = await setUp();
    await server.admin.put(`/admin/users/${sara.id}`, { active: false });
    expect([(await login()).code, (await login('sara', 'wrong')).code]).toEqual([
      'account_disabled',
      'invalid_credentials',
    ]);
  });

  test('guessing is stopped for that name at that address alone, and for 15 minutes', async () => {
    const { server, login } = await setUp();
    const guesses = await Promise.all(Array.from({ length: 14 }, () => login('sara', 'wrong')));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
    expect((await login()).code).toBe('too_many_attempts');
    expect((await login('admin')).status).toBe(200);
    expect((await login('sara', PASSWORD, '127.0.0.9')).status).toBe(200);
    server.travelTo('2026-05-25 08:15');
    expect((await login()).status).toBe(200);
  });

  test('someone who locked themselves out can use a new password at once', async () => {
    const { server, login } = await setUp();
    const { user } = (await login()).body;
    await Promise.all(Array.from({ length: 11 }, () => login('sara', 'wrong')));
    await server.admin.put(`/admin/users/${user.id}`, { password: 'a new password' });
    expect((await login('sara', 'a new password')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('access lasts 15 minutes, and refresh 180 days from its last use', async () => {
    const { server, login, refresh, statusWith } = await setUp();
    const { body: first } = await login();
    server.travelTo('2026-05-25 08:15');
    expect(await statusWith(first)).toBe(401);
    const day = 86_400_000;
    server.travelTo(server.clock() + 179 * day);
    const { body: second } = await refresh(first);
    server.travelTo(server.clock() + 179 * day);
    const { body: third } = await refresh(second);
    expect(await statusWith(third)).toBe(200);
    server.travelTo(server.clock() + 180 * day);
    expect((await refresh(third)).status).toBe(401);
  });

  test('a refresh token works until a successor has been used', async () => {
    const { login, refresh } = await setUp();
    const { body: first } = await login();
    const { body: kept } = await refresh(first);
    expect((await refresh(first)).status).toBe(200);
    expect((await refresh(kept)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  test.each([{ active: false }, { password: 'a new password' }])(
    'the change %o ends access at once',
    async (change) => {
      const { server, sara, login, refresh, statusWith } = await setUp();
      const { body } = await login();
      await server.admin.put(`/admin/users/${sara.id}`, change);
      expect([await statusWith(body), (await refresh(body)).status]).toEqual([401, 401]);
    },
  );

  test('signing out ends that phone’s access only', async () => {
    const { server, login, statusWith } = await setUp();
    const [{ body: leaving }, { body: staying }] = [await login(), await login()];
    await server.request('POST', '/auth/logout', { body: leaving });
    expect([await statusWith(leaving), await statusWith(staying)]).toEqual([401, 200]);
  });

  test('changing a password needs the old one, and signs other phones out', async () => {
    const { server, login, statusWith } = await setUp();
    const [{ body: here }, { body: there }] = [await login(), await login()];
    const change = (currentPassword) =>
      server.request('POST', '/auth/password', {
        token: here.accessToken,
        body: { currentPassword, newPassword: 'كلمة سر جديدة' },
      });
    expect((await change('wrong')).code).toBe('wrong_password');
    await change(PASSWORD);
    expect([
      await statusWith(here),
      await statusWith(there),
      (await login('sara', 'كلمة سر جديدة')).status,
    ]).toEqual([200, 401, 200]);
  });
});
