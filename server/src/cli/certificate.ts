import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@workforce/core/dates';
import { generate } from 'selfsigned';

export interface Certificate {
  key: string;
  cert: string;
}

const LIFE_DAYS = 365;
const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** The folder's self-signed certificate, made anew when it is missing or has expired. */
export async function selfSignedCertificate(folder: string): Promise<Certificate> {
  const file = join(folder, 'self-signed.pem');
  let pem = existsSync(file) ? readFileSync(file, 'utf8') : null;
  if (!pem || Date.parse(new X509Certificate(pem).validTo) < Date.now()) {
    const made = await generate([{ name: 'commonName', value: 'localhost' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      notAfterDate: new Date(Date.now() + LIFE_DAYS * DAY_MS),
      extensions: [
        { name: 'extKeyUsage', serverAuth: true },
        {
          name: 'subjectAltName',
          altNames: [
            { type: DNS_NAME, value: 'localhost' },
            { type: IP_ADDRESS, ip: '127.0.0.1' },
          ],
        },
      ],
    });
    pem = `${made.cert}\n${made.private}`;
    writeFileSync(file, pem, { mode: 0o600 });
  }
  return { key: pem, cert: pem };
}
