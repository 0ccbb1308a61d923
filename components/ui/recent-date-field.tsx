import { SPACING } from '@/constants/layout';
import { addDaysToDate } from '@/domain/dates';
import type { IsoDate } from '@/domain/documents';
import { useDatePicker } from '@/hooks/use-date-picker';
import { formatShortDate } from '@/utils/format-date';

import { Chip } from './chip';
import { Field } from './field';
import { Row } from './row';

interface RecentDateFieldProps {
  value: IsoDate;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
  error?: string;
}

/** Today, Yesterday or any earlier date. */
export function RecentDateField({ value, today, onChange, error }: RecentDateFieldProps) {
  const yesterday = addDaysToDate(today, -1);
  const isOtherDate = value !== today && value !== yesterday;
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    title: 'Date',
    value,
    maxDate: today,
    onConfirm: onChange,
  });

  return (
    <Field label="Date" error={error}>
      <Row gap="xxs" isWrapping style={{ columnGap: SPACING.sm }}>
        <Chip label="Today" isSelected={value === today} onPress={() => onChange(today)} />
        <Chip
          label="Yesterday"
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon="event"
          label={isOtherDate ? formatShortDate(value, today) : 'Pick a date'}
          isSelected={isOtherDate}
          onPress={openPicker}
        />
      </Row>
      {picker}
    </Field>
  );
}
