import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import type { SwipeAction } from '@/components/ui/swipe-list';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/layout';
import type { Role } from '@/domain/documents';
import { canRetryEntries } from '@/domain/feed/not-sent';
import type { OutboxEntry } from '@/domain/writes';
import { useFailedEntryActions } from '@/hooks/use-failed-entry-actions';

export function createDiscardAction(onPress: () => void): SwipeAction {
  return { label: 'Discard', icon: 'delete-outline', tone: 'red', onPress };
}

interface FailedActionsProps {
  entries: readonly OutboxEntry[];
  /** The user's role in the entries' section; undefined once they have left it. */
  role: Role | undefined;
  /** Tells screen readers which row the buttons belong to. */
  description: string;
}

export function FailedActions({ entries, role, description }: FailedActionsProps) {
  const { retry, discard } = useFailedEntryActions();
  return (
    <Row justify="flex-end" isWrapping style={styles.actions}>
      <TextButton
        label="Discard"
        accessibilityLabel={`Discard: ${description}`}
        icon="delete-outline"
        color="danger"
        onPress={() => discard(entries)}
      />
      {canRetryEntries(entries, role) && (
        <TextButton
          label="Retry"
          accessibilityLabel={`Retry: ${description}`}
          icon="refresh"
          onPress={() => retry(entries)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: -SPACING.sm } });
