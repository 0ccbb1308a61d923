import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Caption } from '@/components/ui/caption';
import { CardSegment, type SegmentPosition } from '@/components/ui/card-segment';
import { Column } from '@/components/ui/column';
import { StateCheckBox } from '@/components/ui/state-check-box';
import { Touchable } from '@/components/ui/touchable';
import { SIZE, SPACING } from '@/constants/layout';
import type { IsoDate } from '@/domain/documents';
import { PROGRESS_STATE_LABELS } from '@/domain/labels';
import type { ProgressRecord } from '@/domain/progress-record';
import { formatRelativeDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-name';

interface SelectionRowProps {
  /** The id of the youth or the requirement. */
  id: string;
  title: string;
  details?: string;
  hasAvatar?: boolean;
  record: ProgressRecord;
  today: IsoDate;
  isSelected: boolean;
  position: SegmentPosition;
  onToggle: (id: string) => void;
}

/** A record that is done cannot be selected, so it keeps its date and author. */
export const SelectionRow = memo(function SelectionRow({
  id,
  title,
  details,
  hasAvatar,
  record: { state, date },
  today,
  isSelected,
  position,
  onToggle,
}: SelectionRowProps) {
  const isDone = state === 'done';
  const subtitle = joinDetails([
    details,
    state === 'in_progress' && PROGRESS_STATE_LABELS.in_progress,
    isDone && date && formatRelativeDate(date, today),
  ]);
  const label = subtitle ? `${title}, ${subtitle}` : title;
  const content = (
    <>
      {hasAvatar && <Avatar id={id} name={title} />}
      <Column gap="xxs" isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption text={subtitle} />
      </Column>
    </>
  );

  return (
    <CardSegment position={position}>
      {isDone ? (
        <View accessible aria-label={`${label}, already done`} style={styles.row}>
          {content}
          <Badge tone="green" label={PROGRESS_STATE_LABELS.done} />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={isSelected}
          onPress={() => onToggle(id)}
          style={[styles.row, styles.checkBoxRow]}
        >
          {content}
          <StateCheckBox state={isSelected ? 'done' : 'not_started'} />
        </Touchable>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.row,
    paddingVertical: SPACING.sm,
  },
  // Aligns the box, which is centered in a wider touch target, with the edge of the card's content.
  checkBoxRow: { marginRight: (SIZE.checkBox - SIZE.touchTarget) / 2 },
});
