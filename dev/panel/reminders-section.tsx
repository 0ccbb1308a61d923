import { useStore } from 'zustand';

import type { DevControls } from '@/dev/automation';
import { PANEL_PORT } from '@/dev/servers/environments';
import type { FakePushGateway, SentMessage } from '@/dev/stand-ins/fake-push-gateway';
import type { NotificationLog } from '@/dev/stand-ins/notification-log';
import { getReminderId, type Reminder } from '@/domain/reminders/next-reminder';
import { useAsyncAction } from '@/hooks/use-async-action';

import { PanelButton, PanelError, PanelSection, PanelSwitch, PanelText } from './panel-rows';

const SCHEDULED_ROW_LIMIT = 3;

interface RemindersSectionProps {
  serverHost: string;
  pushGateway: FakePushGateway;
  notificationLog: NotificationLog;
  setPermissionDenied: DevControls['setPermissionDenied'];
}

/** The job runs in the dev server's process, so its sends are repeated on this app's gateway. */
async function runReminderJob(serverHost: string, pushGateway: FakePushGateway): Promise<void> {
  const response = await fetch(`http://${serverHost}:${PANEL_PORT}/reminder-job`, {
    method: 'POST',
  });
  for (const { userId, title, body, ...data } of (await response.json()) as SentMessage[]) {
    await pushGateway.send(userId, title, body, data);
  }
}

function renderReminder(reminder: Reminder) {
  const time = new Date(reminder.remindAt).toLocaleString();
  return <PanelText key={getReminderId(reminder)} label={time} detail={reminder.body} />;
}

export function RemindersSection({
  serverHost,
  pushGateway,
  notificationLog,
  setPermissionDenied,
}: RemindersSectionProps) {
  const { sentMessages, isPermissionDenied } = useStore(pushGateway.state);
  const { presentedReminders, scheduledReminders } = useStore(notificationLog.state);
  const job = useAsyncAction(() => runReminderJob(serverHost, pushGateway));

  return (
    <>
      <PanelSection title="Reminders">
        <PanelSwitch
          label="Deny permission"
          value={isPermissionDenied}
          onChange={setPermissionDenied}
        />
        <PanelButton
          label={job.isRunning ? 'Running…' : 'Run the reminder job now'}
          onPress={job.run}
        />
        {job.errorMessage !== null && <PanelError message={job.errorMessage} />}
      </PanelSection>
      <PanelSection title={`Sent by the job: ${sentMessages.length}`}>
        {sentMessages.map((message) => (
          <PanelText
            key={`${message.userId}/${getReminderId(message)}`}
            label={`${message.localDate}, user ${message.userId.slice(0, 8)}`}
            detail={message.body}
          />
        ))}
      </PanelSection>
      <PanelSection title={`Presented at once: ${presentedReminders.length}`}>
        {presentedReminders.map(renderReminder)}
      </PanelSection>
      <PanelSection title={`Scheduled on this device: ${scheduledReminders.length}`}>
        {scheduledReminders.slice(0, SCHEDULED_ROW_LIMIT).map(renderReminder)}
      </PanelSection>
    </>
  );
}
