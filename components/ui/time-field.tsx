import type { TimeOfDay } from '@/domain/documents';
import { useDatePicker } from '@/hooks/use-date-picker';
import { formatTimeOfDay } from '@/utils/format-date';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { openPicker, picker } = useDatePicker({
    mode: 'time',
    title: fieldProps.label,
    value,
    onConfirm: onChange,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatTimeOfDay(value)}
        icon="schedule"
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
