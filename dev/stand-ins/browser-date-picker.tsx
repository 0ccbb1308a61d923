import { useState } from 'react';

import { Overlay } from '@/components/ui/overlay';
import { PixelButton } from '@/components/ui/pixel-button';
import { Sheet } from '@/components/ui/sheet';
import type { DatePickerProps } from '@/contexts/date-picker-context';
import { useTheme } from '@/hooks/use-theme';

/** Replaces the native picker, which renders nothing in a browser, with an HTML input. */
export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, title, maxDate, onConfirm, onCancel } = props;
  const { scheme } = useTheme();
  const [selection, setSelection] = useState({ value: props.value, isValid: true });
  const confirmSelection = () => selection.isValid && onConfirm(selection.value);

  return (
    <Overlay onRequestClose={onCancel}>
      <Sheet
        title={title}
        onClose={onCancel}
        footer={<PixelButton label="Done" onPress={confirmSelection} />}
      >
        <input
          required
          aria-label={mode === 'date' ? 'Selected date' : 'Selected time'}
          type={mode}
          max={maxDate}
          value={selection.value}
          onChange={({ target }) =>
            setSelection({ value: target.value, isValid: target.reportValidity() })
          }
          style={{ colorScheme: scheme, font: '20px system-ui', padding: 12 }}
        />
      </Sheet>
    </Overlay>
  );
}
