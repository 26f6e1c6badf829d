import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id, at the library's defaults. Keyboards spell accented and Arabic letters in more than one way. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

let decoyHash: Promise<string> | undefined;

/** With no hash it does the same work and says no, so timing does not tell which accounts exist. */
export async function passwordMatches(password: string, passwordHash: string | undefined): Promise<boolean> {
  return verify(
    passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID()))),
    password.normalize('NFKC'),
  );
}
