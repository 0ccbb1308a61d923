import { createContext, type ComponentType, type ReactNode } from 'react';

import type { IsoDate } from '@/domain/documents';

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode, as is the argument of `onConfirm`. */
  value: string;
  maxDate?: IsoDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A picker that is open for as long as it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;

export const DatePickerContext = createContext<DatePickerComponent | null>(null);

interface DatePickerProviderProps {
  component: DatePickerComponent;
  children: ReactNode;
}

export function DatePickerProvider({ component, children }: DatePickerProviderProps) {
  return <DatePickerContext value={component}>{children}</DatePickerContext>;
}
