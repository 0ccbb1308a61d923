import { z } from 'zod';

import { DAY_MS } from './dates';
import type { EpochMs, InviteCode } from './documents';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_LIFETIME_MS = 7 * DAY_MS;

/** Omits 0, O, 1 and I. The length divides 256, so a random byte selects without bias. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** A code as typed: case, white space and dashes are ignored. */
export const typedInviteCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .length(INVITE_CODE_LENGTH, `Enter the ${INVITE_CODE_LENGTH} characters of your code`);

export const generatedInviteCodeSchema = z
  .string()
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`));

/** Maps each of `randomBytes` to one character. */
export function encodeInviteCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) =>
    INVITE_CODE_ALPHABET.charAt(byte % INVITE_CODE_ALPHABET.length),
  ).join('');
}

export function isInviteCodeOpen(
  inviteCode: Pick<InviteCode, 'revoked' | 'redeemedByUserId' | 'expiresAt'>,
  now: EpochMs,
): boolean {
  return !inviteCode.revoked && inviteCode.redeemedByUserId === null && now < inviteCode.expiresAt;
}
