import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { StateCheckBox } from '@/components/ui/state-check-box';
import { Touchable } from '@/components/ui/touchable';
import { SIZE, SPACING } from '@/constants/layout';
import type { IsoDate } from '@/domain/documents';
import type { AddedRow } from '@/domain/roster-import/import-step';
import { getFullName } from '@/domain/text';
import { formatShortDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';
import { formatAge } from '@/utils/format-progress';

interface AddedYouthRowProps {
  row: AddedRow;
  rankName: string | undefined;
  today: IsoDate;
  isIncluded: boolean;
  onToggle: () => void;
  /** Undefined when the name can be split in only one way. */
  onChangeSplit: (() => void) | undefined;
}

export function AddedYouthRow({
  row,
  rankName,
  today,
  isIncluded,
  onToggle,
  onChangeSplit,
}: AddedYouthRowProps) {
  const color = isIncluded ? 'text' : 'textMuted';
  const details = joinDetails([
    formatShortDate(row.birthDate, today),
    formatAge(row.birthDate, today),
    rankName,
    row.patrolName,
  ]);
  return (
    <Row gap="xxs" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={`${row.lastName}, ${row.firstName}`}
        accessibilityHint={details}
        aria-checked={isIncluded}
        onPress={() => onToggle()}
        style={styles.target}
      >
        <StateCheckBox state={isIncluded ? 'done' : 'not_started'} />
        <Column gap="xxs" isFlexible>
          <AppText color={color}>
            {row.firstName}{' '}
            <AppText variant="name" color={color}>
              {row.lastName}
            </AppText>
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
        </Column>
      </Touchable>
      {onChangeSplit && (
        <IconButton
          icon="edit"
          color="textMuted"
          label={`Change the last name of ${getFullName(row)}`}
          onPress={onChangeSplit}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
  },
});
