import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CardSegment } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { StateCheckBox } from '@/components/ui/state-check-box';
import { SyncBadge } from '@/components/ui/sync-badge';
import { SPACING } from '@/constants/layout';
import type { ProgressState, Requirement, SyncState } from '@/domain/documents';

import { StateMark } from './state-mark';

interface RequirementRowProps {
  requirement: Requirement;
  state: ProgressState;
  syncState: SyncState;
  /** The state in words, with its date and author. */
  status: string;
  /** The quoted note, or '' if there is none. */
  note: string;
  isLast: boolean;
  onOpen: (requirement: Requirement) => void;
  /** Without it the row has a read-only mark instead of a check box. */
  onMarkDone?: (requirement: Requirement) => void;
}

export const RequirementRow = memo(function RequirementRow({
  requirement,
  state,
  syncState,
  status,
  note,
  isLast,
  onOpen,
  onMarkDone,
}: RequirementRowProps) {
  const { title } = requirement;
  const isUnsent = syncState !== 'synced';
  // A stray tap must not revert a done record, so its check box opens the record sheet.
  const onCheck = state === 'done' ? onOpen : onMarkDone;

  return (
    <CardSegment position={isLast ? 'last' : 'middle'}>
      <ListRow
        title={title}
        accessibilityLabel={[title, status, note, isUnsent && syncState].filter(Boolean).join(', ')}
        leadingControl={
          onMarkDone ? (
            <StateCheckBox state={state} label={title} onPress={() => onCheck?.(requirement)} />
          ) : (
            <StateMark state={state} />
          )
        }
        onPress={() => onOpen(requirement)}
      >
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="caption" color="textMuted">
            {status}
          </AppText>
          {isUnsent && (
            <View style={styles.badge}>
              <SyncBadge state={syncState} />
            </View>
          )}
        </Row>
        {note !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </ListRow>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // Keeps the row's height, so that the rows below stay in place while a record syncs.
  badge: { marginVertical: -SPACING.xxs },
});
