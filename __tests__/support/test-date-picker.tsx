import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/contexts/date-picker-context';

export function TestDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Picker value" onChangeText={onConfirm} />;
}
