import { createElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { DatePickerContext, type DatePickerProps } from '@/contexts/date-picker-context';

import { useRequiredContext } from './use-required-context';

/** Returns `openPicker` and the `picker` element, which the caller must render. */
export function useDatePicker({ onConfirm, ...pickerProps }: Omit<DatePickerProps, 'onCancel'>) {
  const component = useRequiredContext(DatePickerContext, 'DatePickerContext');
  const [isOpen, setIsOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const picker =
    isOpen &&
    createElement(component, {
      ...pickerProps,
      onCancel: () => setIsOpen(false),
      onConfirm: (value) => {
        setIsOpen(false);
        onConfirm(value);
      },
    });

  return { openPicker, picker };
}
