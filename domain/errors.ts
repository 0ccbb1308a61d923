import { z } from 'zod';

/** The user-facing text of each expected error. The server sends the key as `details.reason`. */
const ERROR_MESSAGES = {
  unreachable: 'This needs a connection. Try again when you have signal.',
  sign_in_unreachable: 'Connect once to sign in',
  server_error: 'Something went wrong on our side. Try again in a moment.',
  invalid_input: 'Something you entered is not valid. Check it and try again.',
  signed_out: 'Sign in again to do this.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  too_many_sign_in_codes: 'Too many codes were sent to this address. Try again in an hour.',
  too_many_wrong_codes: 'Too many wrong codes for this address. Try again tomorrow.',
  email_not_sent: 'We could not send the email. Check the address and try again.',
  wrong_sign_in_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_invite_code: 'This code is no longer valid',
  invite_code_collision: 'That code could not be made. Try again.',
  already_member: 'You are already a member of this section.',
  too_many_sections: 'You are in as many sections as one account can hold. Leave one first.',
  not_member: 'You are no longer a member of this section.',
  not_coordinator: 'Only the coordinator can do this.',
  not_leader: 'Only a leader can do this.',
  target_not_leader: 'Only a current leader can take over the section.',
  youth_unavailable: 'This youth is archived or no longer on the list.',
  transfer_required: 'Hand the section to another leader first.',
  section_deletion_unconfirmed: 'Your sections have changed. Check them and try again.',
  unsent_changes: 'Some changes on this phone are not sent yet. Sync them first.',
  storage_failed: 'Not saved. Your phone may be out of space. Free some and try again.',
  save_too_large: 'That is too much to save at once. Choose fewer and try again.',
  revert_not_allowed:
    'Only the leader who marked this done, or the coordinator, can change it back.',
  promotion_not_allowed: 'This youth is not ready for the next rank.',
  undo_not_allowed: 'This can no longer be undone.',
  rank_in_use: 'Youth are working on this rank. Move them to another rank first.',
  rank_name_taken: 'Another rank has this name. Rename that one, then restore this one.',
} as const;

export type ErrorReason = keyof typeof ERROR_MESSAGES;

export const errorDetailsSchema = z.object({
  reason: z.enum(Object.keys(ERROR_MESSAGES) as ErrorReason[]),
});

/** An expected error, which the app explains to the user. */
export class AppError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, options?: ErrorOptions) {
    super(`Operation failed with reason "${reason}"`, options);
    this.name = 'AppError';
    this.reason = reason;
  }
}

export function hasReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof AppError && error.reason === reason;
}

/** Returns the text to show to the user for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError) return ERROR_MESSAGES[error.reason];
  if (error instanceof z.ZodError) return error.issues[0]?.message ?? ERROR_MESSAGES.invalid_input;
  return 'Something went wrong. Try again.';
}
