import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/row';
import type { SwipeAction } from '@/components/ui/swipe-list';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/layout';
import type { Role } from '@/domain/documents';
import { canRetryEntries, findFailedEntries } from '@/domain/feed/not-sent';
import type { OutboxEntry } from '@/domain/writes';
import { useFailedEntryActions } from '@/hooks/use-failed-entry-actions';
import { useMembership } from '@/hooks/use-section';
import { useOutbox } from '@/hooks/use-sync';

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

interface FailedDocumentActionsProps extends Pick<FailedActionsProps, 'description'> {
  /** Revisions or rank changes of the open section. Only the failed ones are affected. */
  documents: readonly { id: string }[];
}

export function FailedDocumentActions({ documents, description }: FailedDocumentActionsProps) {
  const entries = findFailedEntries(useOutbox().entries, documents);
  return <FailedActions entries={entries} role={useMembership().role} description={description} />;
}

const styles = StyleSheet.create({ actions: { marginTop: -SPACING.sm } });
