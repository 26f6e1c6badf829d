import { type Refusal, SERVICE_HEADER, SERVICE_NAME } from '@workforce/core/api';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import type { Photo } from './photos';

/** Why a call got no answer that settles anything. Each of them means: try again later. */
export type Failure =
  'unreachable' | 'untrusted' | 'not_our_server' | 'server_busy' | 'signed_out' | 'phone_storage';

export type Reply<Body> =
  | { outcome: 'ok'; body: Body }
  | { outcome: 'refused'; status: number; refusal: Refusal }
  | { outcome: 'failed'; failure: Failure };

/** How bytes leave this platform. */
export interface Transport {
  adapter: AxiosRequestConfig['adapter'];
  filePart: (photo: Photo) => Blob;
}

const TIMEOUT_MS = 20_000;
const REQUEST_TIMEOUT = 408;

export const failed = (failure: Failure): Reply<never> => ({ outcome: 'failed', failure });

export const problemOf = (reply: Exclude<Reply<unknown>, { outcome: 'ok' }>): Failure | Refusal =>
  reply.outcome === 'failed' ? reply.failure : reply.refusal;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function classify<Body>({ status, headers, data }: AxiosResponse<unknown>): Reply<Body> {
  if (status >= 500 || status === REQUEST_TIMEOUT) return failed('server_busy');
  if (headers[SERVICE_HEADER] !== SERVICE_NAME || !isRecord(data)) return failed('not_our_server');
  if (status < 300) return { outcome: 'ok', body: data as Body };
  const { error } = data;
  if (!isRecord(error) || typeof error.code !== 'string') return failed('not_our_server');
  return {
    outcome: 'refused',
    status,
    refusal: { ...error, code: error.code, message: String(error.message) },
  };
}

/** React Native puts the system's reason for a failed request in its response text. On iOS it is in the phone's language. */
function blamesCertificate(error: unknown): boolean {
  const request = isAxiosError(error) ? (error.request as XMLHttpRequest | undefined) : undefined;
  return (
    !request?.responseType && /certificat|CertPath|chain validation|شهاد/i.test(request?.responseText ?? '')
  );
}

/** Never throws: every way that a call can end is a `Reply`. */
export async function call<Body>(
  transport: Transport,
  server: string,
  request: AxiosRequestConfig,
): Promise<Reply<Body>> {
  try {
    const base = {
      adapter: transport.adapter,
      baseURL: server,
      allowAbsoluteUrls: false,
      timeout: TIMEOUT_MS,
    };
    return classify(await axios.request({ ...base, validateStatus: null, ...request }));
  } catch (error) {
    return failed(blamesCertificate(error) ? 'untrusted' : 'unreachable');
  }
}
