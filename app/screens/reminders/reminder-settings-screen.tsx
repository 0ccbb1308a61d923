import type { RootScreenProps } from '@/app/navigation/routes';
import { IntervalPicker } from '@/components/reminders/interval-picker';
import { NextReminderCard } from '@/components/reminders/next-reminder-card';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { QuietHoursPicker } from '@/components/reminders/quiet-hours-picker';
import { SectionGate } from '@/components/shell/section-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { ListCard } from '@/components/ui/list-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { MembershipContext } from '@/contexts/section-context';
import { getReminderOptions } from '@/domain/reminders/reminder-setting';
import { useChangeReminderOptions } from '@/hooks/use-reminders';
import { useSection } from '@/hooks/use-section';
import { useMemberships } from '@/hooks/use-session';

export function ReminderSettingsScreen({ navigation, route }: RootScreenProps<'ReminderSettings'>) {
  const membership = useMemberships()?.find(
    ({ sectionId }) => sectionId === route.params.sectionId,
  );
  const goBack = () => navigation.goBack();

  if (!membership || membership.role === 'youth') {
    return (
      <FormScreen title="Reminders" onBack={goBack}>
        <EmptyState
          illustration="storm"
          title="You no longer lead this section"
          message="Its reminders have stopped."
        />
      </FormScreen>
    );
  }
  return (
    <MembershipContext value={membership}>
      <SectionGate>
        <ReminderForm onBack={goBack} />
      </SectionGate>
    </MembershipContext>
  );
}

function ReminderForm({ onBack }: { onBack: () => void }) {
  const view = useSection();
  const options = getReminderOptions(view);
  const changeOptions = useChangeReminderOptions();

  return (
    <FormScreen title="Reminders" subtitle={view.section.name} onBack={onBack}>
      <NextReminderCard view={view} />
      {options.enabled && <PermissionBanner />}
      <ListCard>
        <SwitchRow
          title="Remind me to follow up"
          subtitle="Once a day, until you record something"
          value={options.enabled}
          onChange={(enabled) => changeOptions({ enabled })}
        />
      </ListCard>
      {options.enabled && (
        <>
          <IntervalPicker
            intervalDays={options.intervalDays}
            onChange={(intervalDays) => changeOptions({ intervalDays })}
          />
          <QuietHoursPicker quietHours={options} onChange={changeOptions} />
        </>
      )}
    </FormScreen>
  );
}
