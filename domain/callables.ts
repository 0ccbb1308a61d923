import { z } from 'zod';

import type { EpochMs, UserProfile } from './documents';
import {
  displayNameSchema,
  emailSchema,
  idSchema,
  sectionNameSchema,
  sectionTypeSchema,
  signInCodeSchema,
} from './fields';
import { generatedInviteCodeSchema, typedInviteCodeSchema } from './invite-code';

/** The input of each Cloud Function callable. The app's forms validate with the same schemas. */
export const callableInputSchemas = {
  requestSignInCode: z.object({ email: emailSchema }),
  verifySignInCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  updateProfile: z.object({ displayName: displayNameSchema }),
  createSection: z.object({
    sectionId: idSchema,
    name: sectionNameSchema,
    type: sectionTypeSchema,
  }),
  renameSection: z.object({ sectionId: idSchema, name: sectionNameSchema }),
  /** A null `youthId` invites a leader. */
  createInviteCode: z.object({
    sectionId: idSchema,
    code: generatedInviteCodeSchema,
    youthId: idSchema.nullable(),
  }),
  revokeInviteCode: z.object({ code: generatedInviteCodeSchema }),
  redeemInviteCode: z.object({ code: typedInviteCodeSchema }),
  removeMember: z.object({ sectionId: idSchema, userId: idSchema }),
  leaveSection: z.object({ sectionId: idSchema }),
  transferSection: z.object({ sectionId: idSchema, userId: idSchema }),
  /** `deletedSectionIds` lists the sections whose deletion the user confirmed. */
  deleteAccount: z.object({ deletedSectionIds: z.array(idSchema).max(100) }),
};

export type CallableName = keyof typeof callableInputSchemas;
export type CallableInput<Name extends CallableName> = z.output<
  (typeof callableInputSchemas)[Name]
>;

interface CallableResults {
  verifySignInCode: { customToken: string; user: UserProfile };
  createInviteCode: { code: string; expiresAt: EpochMs };
  redeemInviteCode: { sectionId: string };
}
export type CallableOutput<Name extends CallableName> = Name extends keyof CallableResults
  ? CallableResults[Name]
  : null;
