import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerComponent, DatePickerProps } from '@/contexts/date-picker-context';
import { parseIsoDate, toIsoDate } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';

import { Overlay } from './overlay';
import { PixelButton } from './pixel-button';
import { Sheet } from './sheet';

/** A date without a daylight saving transition, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2001-01-15';

function getNativeOptions({ mode, value, maxDate }: DatePickerProps) {
  return {
    mode,
    value: mode === 'date' ? parseIsoDate(value) : new Date(`${TIME_REFERENCE_DATE}T${value}:00`),
    maximumDate: maxDate ? endOfDay(parseIsoDate(maxDate)) : undefined,
  };
}

function serializeSelection(mode: DatePickerProps['mode'], selection: Date): string {
  return mode === 'date' ? toIsoDate(selection) : lightFormat(selection, 'HH:mm');
}

/** Uses the imperative API, because the component resets the dialog on each new callback. */
function AndroidDatePicker(props: DatePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeOptions(props),
      onValueChange: (_event, selection) => onConfirm(serializeSelection(mode, selection)),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is an inline view, so it needs a sheet and a button that commits the value. */
function IosDatePicker(props: DatePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const options = getNativeOptions(props);
  const [selection, setSelection] = useState(options.value);

  return (
    <Overlay onRequestClose={onCancel}>
      <Sheet
        title={title}
        onClose={onCancel}
        footer={
          <PixelButton
            label="Done"
            onPress={() => onConfirm(serializeSelection(mode, selection))}
          />
        }
      >
        <DateTimePicker
          {...options}
          value={selection}
          display="spinner"
          themeVariant={scheme}
          textColor={colors.text}
          onValueChange={(_event, date) => setSelection(date)}
          style={styles.picker}
        />
      </Sheet>
    </Overlay>
  );
}

export const NativeDatePicker: DatePickerComponent =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
