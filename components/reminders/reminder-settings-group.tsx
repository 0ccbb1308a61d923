import { Badge } from '@/components/ui/badge';
import { LabeledGroup } from '@/components/ui/labeled-group';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { getReminderOptions, type ReminderOptions } from '@/domain/reminders/reminder-setting';
import { formatCount } from '@/domain/text';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useSectionQuery } from '@/hooks/use-section';
import { useSectionSummariesQuery } from '@/hooks/use-session';
import { formatTimeOfDay } from '@/utils/format-date';

import { PermissionBanner } from './permission-banner';

const PERMISSION_BADGES = {
  granted: { label: 'Allowed', tone: 'green', icon: 'check' },
  denied: { label: 'Turned off', tone: 'orange', icon: 'block' },
  undetermined: { label: 'Not set up', tone: 'violet' },
} as const;

function describeOptions({ enabled, intervalDays, quietStart, quietEnd }: ReminderOptions): string {
  if (!enabled) return 'Off';
  const interval = `After ${formatCount(intervalDays, 'day')} without a record`;
  if (quietStart === quietEnd) return interval;
  return `${interval}\nQuiet ${formatTimeOfDay(quietStart)} to ${formatTimeOfDay(quietEnd)}`;
}

function SectionRow(props: { sectionId: string; name: string | null; onPress: () => void }) {
  const view = useSectionQuery(props.sectionId).data?.view;
  const options = view && getReminderOptions(view);
  return (
    <ListRow
      icon={options?.enabled === false ? 'alarm-off' : 'alarm'}
      title={props.name ?? 'New section'}
      subtitle={options ? describeOptions(options) : 'Loading…'}
      onPress={props.onPress}
    />
  );
}

interface ReminderSettingsGroupProps {
  onOpenSection: (sectionId: string) => void;
}

/** The reminder part of Settings. Renders nothing for a user who leads no section. */
export function ReminderSettingsGroup({ onOpenSection }: ReminderSettingsGroupProps) {
  const { permission } = useNotificationPermission();
  const sections = useSectionSummariesQuery().data?.filter(({ role }) => role !== 'youth') ?? [];
  if (sections.length === 0) return null;

  return (
    <LabeledGroup label="Reminders">
      <PermissionBanner />
      <ListCard>
        {sections.map(({ sectionId, name }) => (
          <SectionRow
            key={sectionId}
            sectionId={sectionId}
            name={name}
            onPress={() => onOpenSection(sectionId)}
          />
        ))}
        <ListRow
          icon="notifications-none"
          title="Notifications"
          trailing={permission && <Badge {...PERMISSION_BADGES[permission]} />}
        />
      </ListCard>
    </LabeledGroup>
  );
}
