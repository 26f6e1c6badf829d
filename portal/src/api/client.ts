import type { Refusal, SignInReply, TokenPair } from '@workforce/core/api';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** The server turned the call down, and saved nothing. */
export class RefusedCall extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly status: number,
  ) {
    super(refusal.message);
  }
}

// Session storage lets a reload keep the sign-in, and ends with the tab.
const REFRESH_KEY = 'portal-refresh-token';
let accessToken = '';
let refreshing: Promise<void> | null = null;
const listeners = new Set<() => void>();

export const isSignedIn = (): boolean => sessionStorage.getItem(REFRESH_KEY) !== null;

export function watchSignIn(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function keep(tokens: TokenPair | null): void {
  accessToken = tokens?.accessToken ?? '';
  if (tokens) sessionStorage.setItem(REFRESH_KEY, tokens.refreshToken);
  else sessionStorage.removeItem(REFRESH_KEY);
  listeners.forEach((listener) => listener());
}

async function exchange(method: Method, url: string, body?: object): Promise<Response> {
  const headers = new Headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {});
  const isJson = body !== undefined && !(body instanceof Blob);
  if (isJson) headers.set('content-type', 'application/json');
  const reply = await fetch(url, {
    method,
    headers,
    body: isJson ? JSON.stringify(body) : (body as Blob | undefined),
  });
  if (reply.ok) return reply;
  const { error } = (await reply.json()) as { error: Refusal };
  throw new RefusedCall(error, reply.status);
}

const isExpiry = (error: unknown): boolean => error instanceof RefusedCall && error.status === 401;

async function refresh(): Promise<void> {
  try {
    const reply = await exchange('POST', '/auth/refresh', {
      refreshToken: sessionStorage.getItem(REFRESH_KEY) ?? '',
    });
    if (isSignedIn()) keep((await reply.json()) as TokenPair);
  } catch (error) {
    if (isExpiry(error)) keep(null);
    throw error;
  }
}

const refreshOnce = (): Promise<void> => (refreshing ??= refresh().finally(() => (refreshing = null)));

/** A signed-in call. A blob is sent as it is, and any other body as JSON. */
export async function call(method: Method, url: string, body?: object): Promise<Response> {
  if (!accessToken) await refreshOnce();
  const sentWith = accessToken;
  try {
    return await exchange(method, url, body);
  } catch (error) {
    if (!isExpiry(error)) throw error;
    if (sentWith === accessToken) await refreshOnce();
    return exchange(method, url, body);
  }
}

export async function send<Reply>(method: Method, url: string, body?: object): Promise<Reply> {
  return (await (await call(method, url, body)).json()) as Reply;
}

export function withQuery(path: string, query: object): string {
  const given = Object.entries(query).filter(
    ([, value]) => value !== null && value !== undefined && value !== '',
  );
  return `${path}?${new URLSearchParams(given)}`;
}

const endSignIn = (refreshToken: string | null): Promise<unknown> =>
  // The token is forgotten here whether or not the server hears of it.
  exchange('POST', '/auth/logout', { refreshToken }).catch(() => undefined);

export async function signIn(credentials: { username: string; password: string }): Promise<void> {
  const reply = (await (await exchange('POST', '/auth/login', credentials)).json()) as SignInReply;
  if (reply.user.isAdmin) return keep(reply);
  await endSignIn(reply.refreshToken);
  throw new RefusedCall({ code: 'not_admin', message: 'The portal is for admins.' }, 403);
}

export async function signOut(): Promise<void> {
  const refreshToken = sessionStorage.getItem(REFRESH_KEY);
  keep(null);
  await endSignIn(refreshToken);
}
