import { DAY_MS, HOUR_MS } from './dates';
import type { EpochMs } from './documents';
import {
  generatedInviteCodeSchema,
  INVITE_CODE_LENGTH,
  typedInviteCodeSchema,
} from './invite-code';
import { formatCount } from './text';

const LINK_PATH_PATTERN = new RegExp(`/join/([a-z0-9]{${INVITE_CODE_LENGTH}})(?![a-z0-9])`, 'i');
const FORMATTED_CODE_PATTERN = /\b[a-z0-9]{4}[\u2010-\u2015-][a-z0-9]{4}\b/gi;

/** Returns "ABCD-EFGH", which is easier to read aloud and to type. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export function getInviteLinkPath(code: string): string {
  return `join/${code}`;
}

/** Returns the code of the first invite link in `text`, or null if it has none. */
export function findLinkedInviteCode(text: string): string | null {
  return LINK_PATH_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code of the first invite link in `text`, else its only formatted code, else null. */
export function findPastedInviteCode(text: string): string | null {
  const [code = null, ...otherCodes] = new Set(
    (text.match(FORMATTED_CODE_PATTERN) ?? [])
      // A match with lowercase letters and no digit is a word, such as "next-week".
      .filter((match) => /\d/.test(match) || match === match.toUpperCase())
      .map((match) => typedInviteCodeSchema.parse(match))
      .filter((candidate) => generatedInviteCodeSchema.safeParse(candidate).success),
  );
  return findLinkedInviteCode(text) ?? (otherCodes.length === 0 ? code : null);
}

/** Returns "7 days left" or "5 hours left". */
export function formatTimeLeft(expiresAt: EpochMs, now: EpochMs): string {
  const remainingMs = expiresAt - now;
  if (remainingMs >= DAY_MS) return `${formatCount(Math.round(remainingMs / DAY_MS), 'day')} left`;
  if (remainingMs < HOUR_MS) return 'Less than an hour left';
  return `${formatCount(Math.floor(remainingMs / HOUR_MS), 'hour')} left`;
}

interface Invitation {
  sectionName: string;
  /** Null in a leader's invitation. */
  youthFirstName: string | null;
  code: string;
  link: string;
  expiryDateText: string;
}

/** The link comes last, so it stays delimited when a one-line field drops the line breaks. */
export function formatInvitation(invitation: Invitation): string {
  const { sectionName, youthFirstName, code, link, expiryDateText } = invitation;
  return [
    youthFirstName === null
      ? `Join ${sectionName} on Trailmark as a leader.`
      : `See ${youthFirstName}’s progress in ${sectionName} on Trailmark.`,
    `Sign in, choose “Join with a code” and enter ${formatInviteCode(code)}.`,
    `The code works once, until ${expiryDateText}.`,
    `If you already have the app, open ${link}`,
  ].join('\n');
}
