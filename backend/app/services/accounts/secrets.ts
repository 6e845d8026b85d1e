import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Too random to guess, so a fast hash is enough to store it under. */
export function randomSecret(bytes: number): string {
  return randomBytes(bytes).toString('hex');
}

/** Argon2id. Keyboards differ in how they encode «й», so passwords are normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize());
  // Takes as long as a real check, so the delay does not tell that there is no such account.
  await hashPassword(password);
  return false;
}
