import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { ROLE_LABELS } from '@/domain/labels';
import { formatYouthCount } from '@/domain/text';
import { useAreRemindersBlocked } from '@/hooks/use-notification-permission';
import { useMembership, useSectionSummary } from '@/hooks/use-section';
import { useConnection, useUnsentCounts } from '@/hooks/use-sync';

import { SectionSwitcher } from './section-switcher';

interface YouthListHeaderProps {
  youthCount: number;
  onOpenPicker: () => void;
  onAddYouth: () => void;
  onOpenSettings: () => void;
}

export function YouthListHeader({
  youthCount,
  onOpenPicker,
  onAddYouth,
  onOpenSettings,
}: YouthListHeaderProps) {
  const { sectionId, role } = useMembership();
  const sectionName = useSectionSummary()?.name ?? 'My sections';
  const areRemindersBlocked = useAreRemindersBlocked();
  const { pendingCount } = useUnsentCounts(sectionId);
  // Offline, the banner gives the pending count.
  const isSending = useConnection() !== 'offline' && pendingCount > 0;
  const summary = youthCount > 0 ? formatYouthCount(youthCount) : ROLE_LABELS[role];

  return (
    <TabHeader
      title="Youth"
      subtitle={
        <SectionSwitcher
          sectionName={sectionName}
          detail={isSending ? `${pendingCount} pending` : summary}
          onPress={onOpenPicker}
        />
      }
      actions={
        <>
          {role === 'coordinator' && youthCount > 0 && (
            <IconButton icon="person-add" label="Add youth" onPress={onAddYouth} />
          )}
          <IconButton
            icon="settings"
            label={areRemindersBlocked ? 'Settings, notifications are turned off' : 'Settings'}
            hasDot={areRemindersBlocked}
            onPress={onOpenSettings}
          />
        </>
      }
    />
  );
}
