import type { IsoDate } from '@/domain/documents';
import { useDatePicker } from '@/hooks/use-date-picker';
import { formatLongDate } from '@/utils/format-date';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface DateFieldProps extends FieldProps {
  /** '' while no date is chosen. */
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  /** The date on which the picker opens while `value` is ''. */
  initialDate: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function DateField({
  value,
  onChange,
  initialDate,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps) {
  const { openPicker, picker } = useDatePicker({
    mode: 'date',
    title: fieldProps.label,
    value: value || initialDate,
    minDate,
    maxDate,
    onConfirm: onChange,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value && formatLongDate(value)}
        placeholder="Pick a date"
        icon="event"
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
