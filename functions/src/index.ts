import { initializeApp } from 'firebase-admin/app';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleDeleteAccount } from './account/delete-account';
import { finishPendingAccountDeletions } from './account/finish-account-deletion';
import { handleUpdateProfile } from './account/update-profile';
import { definePublicCallable, defineUserCallable } from './callable';
import { createServerContext } from './context';
import { handleCreateInviteCode } from './invites/create-invite-code';
import { handleRedeemInviteCode } from './invites/redeem-invite-code';
import { handleRevokeInviteCode } from './invites/revoke-invite-code';
import { createFirestorePushSender } from './reminders/firestore-push-sender';
import { requestReminderCheck } from './reminders/request-reminder-check';
import { sendDueReminders } from './reminders/send-due-reminders';
import { handleCreateSection } from './sections/create-section';
import { handleLeaveSection } from './sections/leave-section';
import { handleRemoveMember } from './sections/remove-member';
import { handleRenameSection } from './sections/rename-section';
import { handleTransferSection } from './sections/transfer-section';
import { handleRequestSignInCode } from './sign-in/request-sign-in-code';
import { smtpUrl } from './sign-in/sign-in-email';
import { handleVerifySignInCode } from './sign-in/verify-sign-in-code';

const BULK_TIMEOUT_SECONDS = 540;

initializeApp();
setGlobalOptions({ maxInstances: 10 });

export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  handleRequestSignInCode,
  { secrets: [smtpUrl] },
);
export const verifySignInCode = definePublicCallable('verifySignInCode', handleVerifySignInCode);

export const updateProfile = defineUserCallable('updateProfile', handleUpdateProfile);
export const deleteAccount = defineUserCallable('deleteAccount', handleDeleteAccount, {
  timeoutSeconds: BULK_TIMEOUT_SECONDS,
});

export const createSection = defineUserCallable('createSection', handleCreateSection);
export const renameSection = defineUserCallable('renameSection', handleRenameSection);
export const removeMember = defineUserCallable('removeMember', handleRemoveMember);
export const leaveSection = defineUserCallable('leaveSection', handleLeaveSection);
export const transferSection = defineUserCallable('transferSection', handleTransferSection);

export const createInviteCode = defineUserCallable('createInviteCode', handleCreateInviteCode);
export const revokeInviteCode = defineUserCallable('revokeInviteCode', handleRevokeInviteCode);
export const redeemInviteCode = defineUserCallable('redeemInviteCode', handleRedeemInviteCode);

export const finishAccountDeletions = onSchedule(
  { schedule: 'every 1 hours', timeoutSeconds: BULK_TIMEOUT_SECONDS },
  () => finishPendingAccountDeletions(createServerContext()),
);

export const sendReminders = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: BULK_TIMEOUT_SECONDS },
  () => {
    const { database, now } = createServerContext();
    return sendDueReminders({ database, gateway: createFirestorePushSender(database), now });
  },
);

export const onReminderSettingWritten = onDocumentWritten(
  { document: 'users/{userId}/reminderSettings/{sectionId}', retry: true },
  ({ params }) =>
    requestReminderCheck(createServerContext().database, params.sectionId, params.userId),
);
