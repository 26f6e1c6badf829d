import { asciiDigits } from '@workforce/core/digits';

export type TidiedAddress = { address: string } | { problem: 'not_https' | 'malformed' };

const SCHEME = /^([a-z][a-z0-9+.-]*):\/+/i;
const HOST_AND_PATH = /^((?:[a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;
/** Spaces, and the direction marks that come with text copied from an Arabic message. */
const INVISIBLE = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** One spelling for each server, since the address is the key to everything stored for it. */
export function tidyAddress(typed: string): TidiedAddress {
  const compact = asciiDigits(typed).replace(INVISIBLE, '');
  const scheme = SCHEME.exec(compact)?.[1] ?? 'https';
  if (scheme.toLowerCase() !== 'https') return { problem: 'not_https' };
  const [, host, path = ''] = HOST_AND_PATH.exec(compact.replace(SCHEME, '')) ?? [];
  if (!host) return { problem: 'malformed' };
  return { address: `https://${host.toLowerCase().replace(/:443$/, '')}${path}` };
}
