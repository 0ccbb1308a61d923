import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { NativeDatePicker } from '@/components/ui/native-date-picker';
import { RecentDateField } from '@/components/ui/recent-date-field';
import { TimeField } from '@/components/ui/time-field';
import { DatePickerProvider } from '@/contexts/date-picker-context';

import { renderComponent } from './render-component';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = '2027-01-01';
const onChange = jest.fn();
const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;

const getNativeOptions = () => nativePicker.mock.lastCall[0];
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function confirmNativeSelection(selection) {
  act(() => getNativeOptions().onValueChange({}, selection));
  if (Platform.OS === 'ios') pressButton('Done');
}

function cancelNativeSelection() {
  if (Platform.OS === 'ios') pressButton('Close');
  else act(() => getNativeOptions().onDismiss());
}

function renderField(element) {
  renderComponent(<DatePickerProvider component={NativeDatePicker}>{element}</DatePickerProvider>);
}

function NoteForm({ errors }) {
  const { control } = useForm({ defaultValues: { note: '' }, errors });
  return <FormTextField control={control} name="note" label="Note" counterLimit={500} />;
}

beforeEach(() => onChange.mockClear());

test('a form field counts what is typed', async () => {
  renderField(<NoteForm />);

  await userEvent.type(screen.getByLabelText('Note'), 'Knots');

  expect(screen.getByText('5/500')).toBeOnTheScreen();
});

test('a form field shows its error', async () => {
  renderField(<NoteForm errors={{ note: { type: 'max', message: 'Too long' } }} />);

  expect(await screen.findByRole('alert')).toHaveTextContent('Too long');
});

test('Yesterday selects the day before today', () => {
  renderField(<RecentDateField value={TODAY} today={TODAY} onChange={onChange} />);

  pressButton('Yesterday');

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test('the picker of a recent date ends with today', () => {
  renderField(<RecentDateField value={TODAY} today={TODAY} onChange={onChange} />);

  pressButton('Pick a date');

  expect(getNativeOptions().maximumDate).toEqual(new Date(2027, 0, 1, 23, 59, 59, 999));
});

test('a date field reports the local calendar date of the selection', () => {
  renderField(<RecentDateField value={TODAY} today={TODAY} onChange={onChange} />);
  pressButton('Pick a date');

  confirmNativeSelection(new Date(2015, 2, 9, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2015-03-09');
});

test('a cancelled picker changes nothing', () => {
  renderField(<RecentDateField value={TODAY} today={TODAY} onChange={onChange} />);
  pressButton('Pick a date');

  cancelNativeSelection();

  expect(onChange).not.toHaveBeenCalled();
});

test('a time field reports a 24-hour time', () => {
  renderField(<TimeField label="Quiet from" value="21:00" onChange={onChange} />);
  pressButton('Quiet from');

  confirmNativeSelection(new Date(2001, 0, 15, 19, 5));

  expect(onChange).toHaveBeenCalledWith('19:05');
});
