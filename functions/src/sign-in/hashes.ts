import { createHash, createHmac } from 'node:crypto';

/** Returns the id of the documents kept for `email`, so that none of them holds the address. */
export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export function hashSignInCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}
