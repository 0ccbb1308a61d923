import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/layout';
import { getReminderOptions } from '@/domain/reminders/reminder-setting';
import type { SectionView } from '@/domain/section-view';
import { formatCount } from '@/domain/text';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useNextReminder } from '@/hooks/use-reminders';
import { useMembership, useSectionQuery } from '@/hooks/use-section';
import { usePreference } from '@/hooks/use-services';

/**
 * Offers the notification permission once its purpose is clear: after the leader's first record,
 * or when a reminder is due before they have made one.
 */
export function ReminderPrompt() {
  const { permission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = usePreference('isReminderPromptDismissed');
  const view = useSectionQuery(useMembership().sectionId).data?.view;
  if (!view || isDismissed || permission !== 'undetermined') return null;
  return <PromptCard view={view} onDismiss={() => setIsDismissed(true)} />;
}

interface PromptCardProps {
  view: SectionView;
  onDismiss: () => void;
}

function PromptCard({ view, onDismiss }: PromptCardProps) {
  const { requestPermission } = useNotificationPermission();
  const { remindAt, isDue, lastRecordAt } = useNextReminder(view);
  if (remindAt === null || (lastRecordAt === null && !isDue)) return null;

  const interval = formatCount(getReminderOptions(view).intervalDays, 'day');
  return (
    <Card tone="blue" style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name="notifications-active" />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">Want a nudge if you forget?</AppText>
          <AppText variant="caption">
            Get a reminder after {interval} without a record, even with no signal.
          </AppText>
        </Column>
      </Row>
      <Row justify="flex-end" isWrapping>
        <TextButton label="Not now" onPress={onDismiss} />
        <TextButton label="Remind me" icon="check" onPress={requestPermission} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.xxs } });
